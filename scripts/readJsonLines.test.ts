import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { readJsonLines } from './readJsonLines';

const directory = mkdtempSync(join(tmpdir(), 'json-lines-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readRows(content) {
  const path = join(directory, 'rows.jsonl');
  writeFileSync(path, content);
  return readJsonLines(path, z.object({ score: z.number() }));
}

it('accepts a byte-order mark, CRLF and blank lines', () => {
  expect(readRows('\uFEFF{"score":1}\r\n\r\n{"score":2}\r\n')).toEqual([
    { score: 1 },
    { score: 2 },
  ]);
});

it('names the line that is not JSON', () => {
  expect(() => readRows('{"score":1}\n\n{score')).toThrow('rows.jsonl, line 3: invalid JSON');
});

it('names the line and field of a wrong value', () => {
  expect(() => readRows('{"score":"high"}')).toThrow('rows.jsonl, line 1: score:');
});

it('rejects an empty file', () => {
  expect(() => readRows('')).toThrow('rows.jsonl has no rows');
});
