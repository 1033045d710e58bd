import type { z } from 'zod';

import type { Scope } from './keys';
import { readRecords, removeRecords, writeRecords } from './records';

export interface StoredValue<Value> {
  /** Undefined when the value is absent or unreadable. */
  read: (scope: Scope) => Promise<Value | undefined>;
  write: (scope: Scope, value: Value) => Promise<void>;
  remove: (scope: Scope) => Promise<void>;
}

/** One record in each scope, under the key `name`. */
export function defineValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  return {
    read: async (scope) => (await readRecords(scope, [name], schema))[0],
    write: (scope, value) => writeRecords(scope, [[name, value]], schema),
    remove: (scope) => removeRecords(scope, [name]),
  };
}
