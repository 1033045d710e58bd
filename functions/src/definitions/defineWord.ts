import {
  definitionSchema,
  type CallableRequest,
  type Definition,
} from '../../../src/domain/callables';
import type { ServerContext } from '../context';
import { callModel } from '../model/callModel';
import { wordLookupSchema, type WordLookup } from '../model/modelClient';
import { requireModelClient } from '../model/requireModelClient';
import { runWithQuota } from '../quotas/runWithQuota';
import { ServerError } from '../serverError';

/** All users share the cache, which does not record who asked. A cached word uses no quota. */
export async function defineWord(
  context: ServerContext,
  userId: string,
  { word }: CallableRequest<'defineWord'>,
): Promise<Definition> {
  const cacheRef = context.firestore.collection('definitions').doc(word);
  const cached = await cacheRef.get();
  if (cached.exists) return definitionSchema.parse(cached.data());

  const { entry } = await lookUpWord(context, userId, word);
  // An unknown word uses quota, or nonsense words would buy unlimited model calls.
  if (!entry) throw new ServerError('word-not-found', 'the model has no entry for word');
  await cacheRef.set(entry);
  return entry;
}

async function lookUpWord(
  context: ServerContext,
  userId: string,
  word: string,
): Promise<WordLookup> {
  const modelClient = await requireModelClient(context);
  return runWithQuota(
    context,
    userId,
    { name: 'definitions', maxCount: context.rateLimits.definitionsPerDay, period: 'day' },
    () =>
      callModel(
        (signal) => modelClient.defineWord({ word }, signal),
        wordLookupSchema,
        context.modelTimeoutMs,
      ),
  );
}
