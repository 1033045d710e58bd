import type { z } from 'zod';

import type { Scope } from './keys';
import { listRecordNames, readRecords, removeRecords, writeRecord } from './records';

/** Reads leave out the records that are absent or unreadable. */
export interface StoredCollection<Value> {
  listIds: (scope: Scope) => Promise<string[]>;
  read: (scope: Scope, id: string) => Promise<Value | undefined>;
  readMany: (scope: Scope, ids: string[]) => Promise<Value[]>;
  readAll: (scope: Scope) => Promise<Value[]>;
  write: (scope: Scope, id: string, value: Value) => Promise<void>;
  remove: (scope: Scope, id: string) => Promise<void>;
}

/** Any number of records in each scope, under the keys `name:id`. */
export function defineCollection<Value>(
  name: string,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  const prefix = `${name}:`;
  return {
    listIds: async (scope) =>
      (await listRecordNames(scope, prefix)).map((recordName) => recordName.slice(prefix.length)),
    read: async (scope, id) => (await readRecords(scope, [prefix + id], schema))[0],
    readMany: (scope, ids) =>
      readRecords(
        scope,
        ids.map((id) => prefix + id),
        schema,
      ),
    readAll: async (scope) => readRecords(scope, await listRecordNames(scope, prefix), schema),
    write: (scope, id, value) => writeRecord(scope, prefix + id, schema, value),
    remove: (scope, id) => removeRecords(scope, [prefix + id]),
  };
}
