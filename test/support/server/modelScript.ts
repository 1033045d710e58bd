import '../emulatorEnvironment';

import { createHash } from 'node:crypto';

import { Firestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '../../../dev/addresses';
import type { ProposedCorrection } from '../../../src/domain/correction';

export interface ModelScript {
  /**
   * `hang` never answers, so the call lasts for the whole model timeout. `timeout` reports the
   * same failure immediately.
   */
  outcome?: 'error' | 'refusal' | 'invalid' | 'timeout' | 'hang';
  /** Delays the answer until `releaseModel`. */
  isHeld?: boolean;
  /** The score of every criterion, and so the overall score. */
  score?: number;
  corrections?: Partial<ProposedCorrection>[];
  reply?: string;
  /** Replaces top-level fields of the output. */
  output?: object;
}

// Tests and emulator workers are separate processes, so they share scripts through Firestore.
const scripts = new Firestore({ projectId: DEV_PROJECT_ID }).collection('modelScripts');

function getScriptRef(text: string) {
  return scripts.doc(createHash('sha256').update(text).digest('hex'));
}

/**
 * Sets what the canned model does for `text`: an essay title, a chat message, a word to define, or
 * `mode/topicArea` for a prompt. Tests run in parallel, so no two may use the same `text`.
 */
export async function scriptModel(text: string, script: ModelScript) {
  await scripts.firestore.recursiveDelete(getScriptRef(text).collection('requests'));
  await writeModelScript(text, script);
}

export async function releaseModel(text: string) {
  await writeModelScript(text, { ...(await readModelScript(text)), isHeld: false });
}

/** The requests that the model has received for `text` since `scriptModel`, oldest first. */
export async function listModelRequests(text: string) {
  const { docs } = await getScriptRef(text).collection('requests').orderBy('receivedAt').get();
  return docs.map((document) => JSON.parse(document.get('json')));
}

export async function recordModelRequest(text: string, request: object) {
  await getScriptRef(text)
    .collection('requests')
    .add({ json: JSON.stringify(request), receivedAt: Date.now() });
}

export async function readModelScript(text: string): Promise<ModelScript | undefined> {
  const snapshot = await getScriptRef(text).get();
  return snapshot.exists ? JSON.parse(snapshot.get('json')) : undefined;
}

async function writeModelScript(text: string, script: ModelScript) {
  await getScriptRef(text).set({ json: JSON.stringify(script) });
}
