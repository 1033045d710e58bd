import { findTask } from '../../../src/content/tasks';
import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import { ANALYSIS_COST_TENTHS } from '../../../src/domain/credits';
import { feedbackSchema, type Feedback } from '../../../src/domain/feedback';
import { MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '../../../src/domain/limits';
import { getLevelAfterResult } from '../../../src/domain/practice/levels';
import type { Task } from '../../../src/domain/practice/task';
import { countWords } from '../../../src/domain/text/countWords';
import type { ServerContext } from '../context';
import { runChargedRequest } from '../credits/runChargedRequest';
import type { AssessmentRequest } from '../model/modelClient';
import { requireModelClient } from '../model/requireModelClient';
import { ServerError } from '../serverError';
import { createFeedback } from './createFeedback';

export async function analyseEssay(
  context: ServerContext,
  userId: string,
  { requestId, taskId, ...essay }: CallableRequest<'analyseEssay'>,
): Promise<CallableResponse<'analyseEssay'>> {
  assertWordCount(countWords(essay.body));
  const task = findTask(taskId);
  if (taskId && !task) throw new ServerError('invalid-request', `taskId ${taskId} is unknown`);

  const assessmentRequest = task ? applyTask(essay, task) : essay;
  const { result, profile } = await runChargedRequest<Feedback>(context, userId, {
    id: requestId,
    kind: 'analysis',
    costTenths: ANALYSIS_COST_TENTHS,
    resultSchema: feedbackSchema,
    produceResult: async () => {
      const dependencies = { ...context, modelClient: await requireModelClient(context) };
      const { feedback } = await createFeedback(dependencies, requestId, assessmentRequest);
      return feedback;
    },
    getNextLevel: task && ((level, { overall }) => getLevelAfterResult(level, task, overall)),
  });
  return { feedback: result, balanceTenths: profile.balanceTenths, level: profile.level };
}

function assertWordCount(wordCount: number): void {
  if (wordCount >= MIN_ESSAY_WORDS && wordCount <= MAX_ESSAY_WORDS) return;
  throw new ServerError(
    wordCount < MIN_ESSAY_WORDS ? 'essay-too-short' : 'essay-too-long',
    `wordCount must be between ${MIN_ESSAY_WORDS} and ${MAX_ESSAY_WORDS}, got ${wordCount}`,
  );
}

/** A task's score can raise the level, so the client does not choose the task's terms. */
function applyTask(essay: AssessmentRequest, task: Task): AssessmentRequest {
  return {
    ...essay,
    mode: task.mode,
    promptText: task.prompt,
    sourceMaterial: task.sourceMaterial,
    wordRange: { minWords: task.minWords, maxWords: task.maxWords },
  };
}
