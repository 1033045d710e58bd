import '../emulatorEnvironment';

import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Firestore, getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '../../../dev/addresses';
import type { ServerContext } from '../../../functions/src/context';
import { TEST_DEPENDENCIES } from './testDependencies';

const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'test-support');

/** For calling a handler directly, on the same data as the emulated callables. */
export const testContext: ServerContext = {
  ...TEST_DEPENDENCIES,
  firestore: getFirestore(app),
  auth: getAuth(app),
};

/** A context whose Firestore project is empty and invisible to every other test. */
export function createIsolatedContext(): ServerContext {
  return { ...testContext, firestore: new Firestore({ projectId: `demo-${randomUUID()}` }) };
}
