import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { EXAM_MODES } from '../../src/domain/examModes';

const PROFILE_PATH = 'profiles/owner';
const LEDGER_ENTRY_PATH = 'profiles/owner/ledger/entry-1';
const SERVER_ONLY_PATHS = [
  'profiles/owner/requests/request-1',
  'profiles/owner/quotas/prompts',
  'profiles/owner/reports/report-1',
  'definitions/city',
  'quotas/testCredits',
  'receipts/receipt-1',
  'signInCodes/hash-1',
  'signInCounters/hash-1',
  'unknownCollection/owner',
];
const ALL_PATHS = [PROFILE_PATH, LEDGER_ENTRY_PATH, ...SERVER_ONLY_PATHS];
const STORED_FIELDS = { authUserId: 'owner', defaultMode: 'general', balanceTenths: 30 };

let environment;
let clients;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: { rules: await readFile('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (admin) => {
    const firestore = admin.firestore();
    await Promise.all(ALL_PATHS.map((path) => setDoc(doc(firestore, path), STORED_FIELDS)));
  });
  clients = {
    guest: environment.unauthenticatedContext().firestore(),
    owner: environment.authenticatedContext('owner').firestore(),
    otherUser: environment.authenticatedContext('otherUser').firestore(),
  };
});

afterAll(() => environment.cleanup());

async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

async function listAllowedOperations(client, path) {
  const ref = doc(client, path);
  const results = {
    get: await isAllowed(getDoc(ref)),
    list: await isAllowed(getDocs(ref.parent)),
    listAcrossUsers: await isAllowed(getDocs(collectionGroup(client, ref.parent.id))),
    create: await isAllowed(setDoc(doc(ref.parent, 'new'), STORED_FIELDS)),
    update: await isAllowed(updateDoc(ref, { defaultMode: 'pte' })),
    delete: await isAllowed(deleteDoc(ref)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

describe.each(['guest', 'otherUser'])('%s', (clientName) => {
  it.each(ALL_PATHS)('has no access to %s', async (path) => {
    expect(await listAllowedOperations(clients[clientName], path)).toEqual([]);
  });
});

describe('owner', () => {
  function canUpdateProfile(fields) {
    return isAllowed(updateDoc(doc(clients.owner, PROFILE_PATH), fields));
  }

  it('can only get and update the profile', async () => {
    expect(await listAllowedOperations(clients.owner, PROFILE_PATH)).toEqual(['get', 'update']);
  });

  it('can only read the ledger', async () => {
    expect(await listAllowedOperations(clients.owner, LEDGER_ENTRY_PATH)).toEqual(['get', 'list']);
  });

  it.each(SERVER_ONLY_PATHS)('has no access to %s', async (path) => {
    expect(await listAllowedOperations(clients.owner, path)).toEqual([]);
  });

  it.each(EXAM_MODES)('can set defaultMode to %s', async (defaultMode) => {
    expect(await canUpdateProfile({ defaultMode })).toBe(true);
  });

  it.each([
    ['set an unknown mode', { defaultMode: 'poetry' }],
    ['delete the mode', { defaultMode: deleteField() }],
    ['change the balance', { balanceTenths: 1000 }],
    ['change the balance along with the mode', { defaultMode: 'gre', balanceTenths: 1000 }],
    ['delete the balance', { balanceTenths: deleteField() }],
    ['change the level', { level: 'expert' }],
    ['change the purchase token', { purchaseAccountToken: randomUUID() }],
    ['change authUserId', { authUserId: 'otherUser' }],
    ['add a field', { isAdmin: true }],
  ])('cannot %s', async (_description, fields) => {
    expect(await canUpdateProfile(fields)).toBe(false);
  });
});

it('does not let a user create their own profile', async () => {
  const creation = setDoc(doc(clients.otherUser, 'profiles/otherUser'), { defaultMode: 'general' });

  expect(await isAllowed(creation)).toBe(false);
});
