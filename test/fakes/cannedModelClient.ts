import { setTimeout as sleep } from 'node:timers/promises';

import mapValues from 'lodash/mapValues';

import type { ModelClient } from '../../functions/src/model/modelClient';
import { ServerError } from '../../functions/src/serverError';
import {
  readModelScript,
  recordModelRequest,
  type ModelScript,
} from '../support/server/modelScript';
import {
  CANNED_ASSESSMENT,
  CANNED_DEFINITION,
  CANNED_PROMPT,
  CANNED_REPLY,
  CANNED_SOURCE_MATERIALS,
} from './cannedOutputs';

const POLL_INTERVAL_MS = 100;

const CORRECTION_DEFAULTS = {
  type: 'grammar',
  category: 'other',
  explanation: 'This form is the correct one here.',
  sentence: '',
};

type ScriptLoader = (text: string, request: object, signal: AbortSignal) => Promise<ModelScript>;

/** By default it follows the scripts set with `scriptModel`. */
export function createCannedModelClient(loadScript: ScriptLoader = loadSharedScript): ModelClient {
  return {
    async assessEssay(request, signal) {
      const script = await loadScript(request.title, request, signal);
      return applyScript(script, buildAssessment(script));
    },
    async answerTutorMessage(request, signal) {
      const script = await loadScript(request.message, request, signal);
      return applyScript(script, { reply: script.reply ?? CANNED_REPLY });
    },
    async generatePrompt(request, signal) {
      const script = await loadScript(`${request.mode}/${request.topicArea}`, request, signal);
      const sourceMaterial = request.sourceKind && CANNED_SOURCE_MATERIALS[request.sourceKind];
      return applyScript(script, { ...CANNED_PROMPT, sourceMaterial });
    },
    async defineWord(request, signal) {
      const script = await loadScript(request.word, request, signal);
      return applyScript(script, { entry: CANNED_DEFINITION });
    },
  };
}

async function loadSharedScript(text: string, request: object, signal: AbortSignal) {
  let script = await readModelScript(text);
  if (script) await recordModelRequest(text, request);
  while (script?.isHeld) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
    script = await readModelScript(text);
  }
  return script ?? {};
}

function buildAssessment({ score, corrections = CANNED_ASSESSMENT.corrections }: ModelScript) {
  return {
    ...CANNED_ASSESSMENT,
    criteria: mapValues(CANNED_ASSESSMENT.criteria, (criterion) => ({
      ...criterion,
      score: score ?? criterion.score,
    })),
    corrections: corrections.map((correction) => ({ ...CORRECTION_DEFAULTS, ...correction })),
  };
}

async function applyScript({ outcome, output }: ModelScript, cannedOutput: object) {
  switch (outcome) {
    case 'error':
      throw new Error('scripted model error');
    case 'refusal':
      throw new ServerError('model-refused', 'scripted model refusal');
    case 'timeout':
      throw new ServerError('model-timeout', 'scripted model timeout');
    case 'hang':
      return new Promise(() => {});
    case 'invalid':
      return { unexpectedField: true };
    case undefined:
      return { ...cannedOutput, ...output };
  }
}
