import memoize from 'lodash/memoize';
import { z } from 'zod';

const compileSchema = memoize(z.compile);

/** Throws unless `value` is valid. Launch validates thousands of values, so `schema` is compiled. */
export function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  return compileSchema(schema).parse(value);
}
