import range from 'lodash/range';
import { z } from 'zod';

import { countSchema } from '../domain/primitives';
import { defineCollection } from './defineCollection';
import { defineValue, type StoredValue } from './defineValue';
import type { Scope } from './keys';
import { parseValue } from './parseValue';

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
      return parseValue(schema, JSON.parse(chunks.join('')));
    } catch {
      return undefined;
    }
  }

  async function write(scope: Scope, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    const chunks = range(0, json.length, CHUNK_LENGTH).map((startIndex) =>
      json.slice(startIndex, startIndex + CHUNK_LENGTH),
    );
    await storedChunkCount.remove(scope);
    await storedChunks.writeMany(scope, Object.entries(chunks));
    await storedChunkCount.write(scope, chunks.length);
  }

  return { read, write, remove: storedChunkCount.remove };
}
