import { defineWord } from '../../functions/src/definitions/defineWord';
import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { CANNED_DEFINITION } from '../fakes/cannedOutputs';
import { createAuthUser } from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import { createScriptedContext } from '../support/server/scriptedContext';
import { createIsolatedContext } from '../support/server/testContext';

const UNKNOWN_WORD_SCRIPT = { output: { entry: null } };

let context;
let user;

beforeEach(async () => {
  context = { ...createIsolatedContext(), rateLimits: { definitionsPerDay: 1 } };
  user = await createAuthUser();
  await ensureProfile(context, user.id);
});

function lookUpWord(word, script, userId = user.id) {
  return defineWord(createScriptedContext(script, context), userId, { word });
}

it("serves another user's look-up from the cache", async () => {
  await lookUpWord('city');

  expect(await lookUpWord('city', { outcome: 'error' }, 'other-user')).toEqual(CANNED_DEFINITION);
});

it('caches the definition and nothing about the user', async () => {
  await lookUpWord('city');

  const snapshot = await context.firestore.doc('definitions/city').get();

  expect(snapshot.data()).toEqual(CANNED_DEFINITION);
});

it('keeps the first 10 synonyms', async () => {
  const entry = { ...CANNED_DEFINITION, synonyms: [...'abcdefghijkl'] };

  expect((await lookUpWord('city', { output: { entry } })).synonyms).toHaveLength(10);
});

it('reports a word that the model does not know', async () => {
  expect(await getOutcome(lookUpWord('citty', UNKNOWN_WORD_SCRIPT))).toBe('word-not-found');
});

it('refuses an uncached word once the quota is used', async () => {
  await lookUpWord('city');

  expect(await getOutcome(lookUpWord('town'))).toBe('daily-limit-reached');
});

it('still serves a cached word once the quota is used', async () => {
  await lookUpWord('city');

  expect(await lookUpWord('city')).toEqual(CANNED_DEFINITION);
});

it('counts an unknown word against the quota', async () => {
  await getOutcome(lookUpWord('citty', UNKNOWN_WORD_SCRIPT));

  expect(await getOutcome(lookUpWord('town'))).toBe('daily-limit-reached');
});

it.each(['error', 'invalid'])('neither counts nor caches the model outcome %s', async (outcome) => {
  await getOutcome(lookUpWord('city', { outcome }));

  expect(await lookUpWord('city')).toEqual(CANNED_DEFINITION);
});
