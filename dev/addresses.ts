/** The `demo-` prefix makes the Firebase tools refuse to reach any real project. */
export const DEV_PROJECT_ID = 'demo-greenpen';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  preview: 8081,
  auth: 9099,
  functions: 5001,
  firestore: 8080,
  smtp: 1025,
  inbox: 1080,
};
