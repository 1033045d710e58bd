import { setTimeout as sleep } from 'node:timers/promises';

import { APIError, type OpenAI } from 'openai';

import { ServerError } from '../serverError';

const DEFAULT_RETRY_DELAY_MS = 500;

/** A longer wait would leave too little of the model timeout for the answer. */
const MAX_RETRY_DELAY_MS = 10_000;

/** Returns the completion's content, parsed as JSON. Retries a transient failure once. */
export async function requestJsonCompletion(
  client: OpenAI,
  body: OpenAI.ChatCompletionCreateParamsNonStreaming,
  signal: AbortSignal,
): Promise<unknown> {
  try {
    const sendRequest = (): Promise<OpenAI.ChatCompletion> =>
      client.chat.completions.create(body, { signal });
    return parseCompletion(await retryOnce(sendRequest, signal));
  } catch (error) {
    if (!(error instanceof APIError)) throw error;
    // The server's own message is left out because it can quote the request.
    const summary = JSON.stringify({ status: error.status, code: error.code, param: error.param });
    throw new ServerError('model-failed', `${error.constructor.name} from the model: ${summary}`);
  }
}

async function retryOnce<Result>(run: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    if (!(error instanceof APIError && isTransient(error))) throw error;
    const delayMs = getRetryDelayMs(error);
    if (delayMs > MAX_RETRY_DELAY_MS) throw error;
    await sleep(delayMs, undefined, { signal });
    return run();
  }
}

/** A failed connection has no status. */
function isTransient({ status }: APIError): boolean {
  return status === undefined || status === 429 || status >= 500;
}

function getRetryDelayMs({ headers }: APIError): number {
  const seconds = Number.parseFloat(headers?.get('retry-after') ?? '');
  return Number.isNaN(seconds) ? DEFAULT_RETRY_DELAY_MS : seconds * 1000;
}

/** A refusal and a truncated answer both arrive with status 200. */
function parseCompletion({ choices: [choice] }: OpenAI.ChatCompletion): unknown {
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    throw new ServerError('model-refused', 'the model refused the request');
  }
  if (choice?.finish_reason === 'length') {
    throw new ServerError('model-invalid-output', 'the completion reached its token limit');
  }
  const content = choice?.message.content ?? '';
  try {
    // A server that does not enforce the schema lets the model wrap the object in Markdown.
    return JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1));
  } catch {
    throw new ServerError('model-invalid-output', 'the completion content is not JSON');
  }
}
