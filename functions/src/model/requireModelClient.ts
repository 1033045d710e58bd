import type { ServerContext } from '../context';
import { ServerError } from '../serverError';
import type { ModelClient } from './modelClient';

/** The app repeats a paid call that fails without a reason, so a missing setting is given one. */
export async function requireModelClient(context: ServerContext): Promise<ModelClient> {
  try {
    return await context.loadModelClient();
  } catch (error) {
    throw new ServerError('model-failed', String(error));
  }
}
