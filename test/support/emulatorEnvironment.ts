import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/addresses';

// The Admin SDK reads these variables, so importing this file points it at the emulators.
Object.assign(process.env, {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});
