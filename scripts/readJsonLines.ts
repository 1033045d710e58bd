import { readFileSync } from 'node:fs';

import type { ZodType } from 'zod';

import { describeFirstIssue } from '../functions/src/serverError';

/** Skips blank lines. Throws an error that names the line when a row is malformed. */
export function readJsonLines<Row>(path: string, rowSchema: ZodType<Row>): Row[] {
  const rows = readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line, index) =>
      line ? [parseRow(line, rowSchema, `${path}, line ${index + 1}`)] : [],
    );
  if (rows.length === 0) throw new Error(`${path} has no rows`);
  return rows;
}

function parseRow<Row>(line: string, rowSchema: ZodType<Row>, location: string): Row {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (error) {
    throw new Error(`${location}: invalid JSON`, { cause: error });
  }
  const parsed = rowSchema.safeParse(value);
  if (!parsed.success) throw new Error(`${location}: ${describeFirstIssue(parsed.error)}`);
  return parsed.data;
}
