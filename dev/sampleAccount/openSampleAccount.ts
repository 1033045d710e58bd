import {
  beforeAuthStateChanged,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { z } from 'zod';

import { isAnalysed } from '../../src/domain/essay';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { convertToCallError } from '../../src/firebase/callError';
import { applyResult } from '../../src/state/results';
import { storedPreferences } from '../../src/storage/accountRecords';
import { defineValue } from '../../src/storage/defineValue';
import { writeEssay } from '../../src/storage/essayRecords';
import { getUserScope } from '../../src/storage/keys';
import { storedPuzzleResults } from '../../src/storage/practiceRecords';
import { createSampleRecords } from './createSampleRecords';

/** The Auth emulator accepts a token's claims as plain JSON. */
const ID_TOKEN = JSON.stringify({
  sub: 'sample',
  email: 'sample@example.com',
  email_verified: true,
});

const storedHasSampleRecords = defineValue('hasSampleRecords', z.boolean());

/** The records are stored before the app learns of the sign-in, so Home opens already full. */
export async function openSampleAccount(): Promise<void> {
  const auth = getAuth();
  const unsubscribe = beforeAuthStateChanged(auth, async (user) => {
    if (user) await storeSampleRecords(user.uid);
  });
  try {
    await signInWithCredential(auth, GoogleAuthProvider.credential(ID_TOKEN));
  } catch (error) {
    throw convertToCallError(error);
  } finally {
    unsubscribe();
  }
}

/** Runs once on each device, so later changes to the account survive another sign-in. */
async function storeSampleRecords(userId: string): Promise<void> {
  const scope = getUserScope(userId);
  if (await storedHasSampleRecords.read(scope)) return;

  const { essays, puzzleResults, goal } = createSampleRecords(Date.now());
  for (const essay of essays) {
    await writeEssay(scope, essay);
    if (isAnalysed(essay)) await applyResult(userId, essay);
  }
  for (const result of puzzleResults) await storedPuzzleResults.write(scope, result.id, result);
  await storedPreferences.write(scope, { ...DEFAULT_PREFERENCES, goal });
  await storedHasSampleRecords.write(scope, true);
}
