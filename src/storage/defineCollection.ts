import type { z } from 'zod';

import type { Scope } from './keys';
import { listRecordNames, readRecords, removeRecords, writeRecords } from './records';

/** Reads leave out the records that are absent or unreadable. */
export interface StoredCollection<Value> {
  listIds: (scope: Scope) => Promise<string[]>;
  read: (scope: Scope, id: string) => Promise<Value | undefined>;
  readMany: (scope: Scope, ids: string[]) => Promise<Value[]>;
  readAll: (scope: Scope) => Promise<Value[]>;
  write: (scope: Scope, id: string, value: Value) => Promise<void>;
  writeMany: (scope: Scope, entries: [id: string, value: Value][]) => Promise<void>;
  remove: (scope: Scope, id: string) => Promise<void>;
  removeMany: (scope: Scope, ids: string[]) => Promise<void>;
}

/** Any number of records in each scope, under the keys `name:id`. */
export function defineCollection<Value>(
  name: string,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  const prefix = `${name}:`;
  const getRecordName = (id: string): string => prefix + id;
  return {
    listIds: async (scope) =>
      (await listRecordNames(scope, prefix)).map((recordName) => recordName.slice(prefix.length)),
    read: async (scope, id) => (await readRecords(scope, [getRecordName(id)], schema))[0],
    readMany: (scope, ids) => readRecords(scope, ids.map(getRecordName), schema),
    readAll: async (scope) => readRecords(scope, await listRecordNames(scope, prefix), schema),
    write: (scope, id, value) => writeRecords(scope, [[getRecordName(id), value]], schema),
    writeMany: (scope, entries) =>
      writeRecords(
        scope,
        entries.map(([id, value]) => [getRecordName(id), value]),
        schema,
      ),
    remove: (scope, id) => removeRecords(scope, [getRecordName(id)]),
    removeMany: (scope, ids) => removeRecords(scope, ids.map(getRecordName)),
  };
}

/** The `writeMany` entries for values that are stored under their own `id`. */
export function pairWithIds<Value extends { id: string }>(values: Value[]): [string, Value][] {
  return values.map((value) => [value.id, value]);
}
