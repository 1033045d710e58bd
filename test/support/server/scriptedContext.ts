import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { ServerContext } from '../../../functions/src/context';
import { createCannedModelClient } from '../../fakes/cannedModelClient';
import { TRANSPORT_ESSAY } from '../../fixtures/essays';
import type { ModelScript } from './modelScript';
import { testContext } from './testContext';

export const CRASH_MESSAGE = 'the function instance crashed';

export function buildAnalysisRequest(fields = {}) {
  const requestId = randomUUID();
  return {
    requestId,
    title: requestId,
    mode: 'ielts_t2' as const,
    body: TRANSPORT_ESSAY,
    ...fields,
  };
}

export function buildChatRequest(fields = {}) {
  return { requestId: randomUUID(), message: 'What is a thesis statement?', ...fields };
}

/** The model follows `script` for every request, and `modelRequests` records each one. */
export function createScriptedContext(script: ModelScript = {}, baseContext = testContext) {
  const modelRequests: object[] = [];
  const modelClient = createCannedModelClient(async (_text, request) => {
    modelRequests.push(request);
    return script;
  });
  return { ...baseContext, loadModelClient: async () => modelClient, modelRequests };
}

/** Behaves as an instance that is killed during the model call: it writes nothing afterwards. */
export function createCrashingContext(baseContext = testContext): ServerContext {
  const modelClient = createCannedModelClient(async () => {
    context.firestore = { runTransaction: () => Promise.reject(new Error(CRASH_MESSAGE)) };
    return {};
  });
  const context = { ...baseContext, loadModelClient: async () => modelClient };
  return context;
}

export function advanceClock(context: ServerContext, durationMs: number): ServerContext {
  return { ...context, getNow: () => context.getNow() + durationMs };
}

/** Resolves when `startCall` is waiting for the model. The returned function lets it finish. */
export async function holdAtModelCall<Result>(
  startCall: (context: ServerContext) => Promise<Result>,
  script: ModelScript = {},
) {
  const events = new EventEmitter();
  const modelClient = createCannedModelClient(async () => {
    events.emit('called');
    await once(events, 'released');
    return script;
  });
  const call = startCall({ ...testContext, loadModelClient: async () => modelClient });
  await Promise.race([once(events, 'called'), call]);
  return () => {
    events.emit('released');
    return call;
  };
}
