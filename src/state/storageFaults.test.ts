import { createFakeBillingClient } from '../../test/fakes/fakeBillingClient';
import { rejectWith, stubCallable } from '../../test/fakes/fakeFirebase';
import { buildAnalysedEssay, buildEssay } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { failWrites, flushPromises, restoreWrites } from '../../test/support/app/storageFaults';
import { provideServices } from '../services/services';
import { startAnalysis } from './analysis';
import { sendChatMessage } from './chat';
import { loadChatThread } from './chatThreads';
import { deleteEssay } from './deleteEssay';
import { saveDraft, useEssayStore } from './essays';
import { loadMistakeCards } from './mistakes';
import { dismissStorageProblem, useStorageProblemStore } from './storageProblem';
import { synchroniseWithServer } from './synchronise';
import { useTaskAttemptStore } from './taskAttempts';
import { loadVocabularyTotals, useVocabularyStore } from './vocabulary';

const DRAFT = buildEssay({ id: 'new', taskId: 'task-1' });
const EXISTING_ESSAYS = [buildEssay({ id: 'kept' }), buildEssay({ id: 'deleted' })];

/** Like the server, it charges once for each request id and forgets an acknowledged result. */
function stubServer() {
  const chargedIds = new Set();
  const acknowledgedIds = new Set();
  const respond = (requestId, result) => {
    chargedIds.add(requestId);
    return acknowledgedIds.has(requestId)
      ? rejectWith({ reason: 'invalid-request' })
      : { ...result, balanceTenths: 10, level: 'beginner' };
  };
  stubCallable('analyseEssay', ({ requestId }) =>
    respond(requestId, { feedback: buildAnalysedEssay(DRAFT, { id: requestId }).feedback }),
  );
  stubCallable('chatTutor', ({ requestId }) => respond(requestId, { reply: 'Add an example.' }));
  stubCallable('acknowledgeResult', ({ requestId }) => acknowledgedIds.add(requestId) && {});
  return chargedIds;
}

/** Does whichever of a learner's steps are not done yet, and carries on after a failed one. */
async function runLearnerSteps(userId) {
  const steps = [
    () => saveDraft(userId, DRAFT),
    () => startAnalysis(userId, DRAFT.id),
    async () =>
      (await loadChatThread(userId, 'general')).length ||
      sendChatMessage(userId, 'general', 'How?'),
    () => deleteEssay(userId, 'deleted'),
  ];
  for (const runStep of steps) {
    await Promise.allSettled([runStep()]);
    await flushPromises();
  }
}

/** Runs the steps with failing writes, restarts with working storage, and repeats the steps. */
async function runScenario(userId, shouldFail) {
  await openAccount({ userId, essays: EXISTING_ESSAYS });
  const chargedIds = stubServer();
  dismissStorageProblem();

  const counter = failWrites(shouldFail);
  await runLearnerSteps(userId);
  const { problem } = useStorageProblemStore.getState();
  restoreWrites();

  await restartSession(userId);
  synchroniseWithServer();
  await flushPromises();
  await runLearnerSteps(userId);
  await restartSession(userId);
  return {
    writeCount: counter.writeCount,
    outcome: { problem, chargeCount: chargedIds.size, ...(await readData(userId)) },
  };
}

async function readData(userId) {
  await loadVocabularyTotals(userId);
  return {
    statuses: Object.fromEntries(
      useEssayStore.getState().summaries.map(({ id, status }) => [id, status]),
    ),
    chatTexts: (await loadChatThread(userId, 'general')).map((message) => message.text),
    attemptCount: useTaskAttemptStore.getState().attempts.length,
    contributionCount: useVocabularyStore.getState().totals.history.length,
    cardCount: (await loadMistakeCards(userId)).length,
  };
}

it.each([
  ['each write fails in turn', 'single', (writeIndex, faultIndex) => writeIndex === faultIndex],
  [
    'the disk fills at each write in turn',
    'full',
    (writeIndex, faultIndex) => writeIndex >= faultIndex,
  ],
])(
  'tells the user, and loses and doubles nothing, when %s',
  async (_description, userPrefix, shouldFail) => {
    provideServices({ billingClient: createFakeBillingClient() });
    const { writeCount } = await runScenario(userPrefix, () => false);
    expect(writeCount).toBeGreaterThan(0);

    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      const { outcome } = await runScenario(`${userPrefix}-${faultIndex}`, (writeIndex) =>
        shouldFail(writeIndex, faultIndex),
      );

      expect({ faultIndex, ...outcome }).toEqual({
        faultIndex,
        problem: 'write-failed',
        chargeCount: 2,
        statuses: { kept: 'draft', new: 'analysed' },
        chatTexts: ['How?', 'Add an example.'],
        attemptCount: 1,
        contributionCount: 1,
        cardCount: 2,
      });
    }
  },
);
