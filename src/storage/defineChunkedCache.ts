import range from 'lodash/range';
import { z } from 'zod';

import { countSchema } from '../domain/primitives';
import { defineCollection } from './defineCollection';
import { defineValue, type StoredValue } from './defineValue';
import type { Scope } from './keys';

/** At 3 bytes a character, a chunk is still far below Android's 2 MB limit for one row. */
const CHUNK_LENGTH = 150_000;

/**
 * A value of any size, stored as chunks of its JSON. The chunk count is removed first and written
 * last, so an interrupted write leaves the value absent. Use it only for data that can be rebuilt.
 */
export function defineChunkedCache<Value>(
  name: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const storedChunkCount = defineValue(`${name}ChunkCount`, countSchema);
  const storedChunks = defineCollection(`${name}Chunk`, z.string());

  async function read(scope: Scope): Promise<Value | undefined> {
    const chunkCount = (await storedChunkCount.read(scope)) ?? 0;
    const chunks = await storedChunks.readMany(scope, range(chunkCount).map(String));
    if (chunkCount === 0 || chunks.length < chunkCount) return undefined;
    try {
      return schema.parse(JSON.parse(chunks.join('')));
    } catch {
      return undefined;
    }
  }

  async function write(scope: Scope, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    const startIndexes = range(0, json.length, CHUNK_LENGTH);
    await storedChunkCount.remove(scope);
    for (const [chunkIndex, startIndex] of startIndexes.entries()) {
      await storedChunks.write(
        scope,
        String(chunkIndex),
        json.slice(startIndex, startIndex + CHUNK_LENGTH),
      );
    }
    await storedChunkCount.write(scope, startIndexes.length);
  }

  return { read, write, remove: storedChunkCount.remove };
}
