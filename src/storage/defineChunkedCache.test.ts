import { z } from 'zod';

import { failWrites, readAllStorage } from '../../test/support/app/storageFaults';
import { defineChunkedCache } from './defineChunkedCache';

const cache = defineChunkedCache('example', z.string());
/** 4 MB as UTF-8. After the opening quote, every chunk boundary splits a surrogate pair. */
const LARGE_VALUE = '🎉'.repeat(1_000_000);

it('reads back a value of many chunks', async () => {
  await cache.write('device', LARGE_VALUE);

  expect((await cache.read('device')) === LARGE_VALUE).toBe(true);
});

it('keeps every record under a quarter of the 2 MB row limit', async () => {
  await cache.write('device', LARGE_VALUE);

  const byteCounts = Object.values(await readAllStorage()).map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
});

it('ignores the extra chunks of a longer earlier value', async () => {
  await cache.write('device', LARGE_VALUE);
  await cache.write('device', 'short');

  expect(await cache.read('device')).toBe('short');
});

it('is absent after an interrupted write, never a mix of two values', async () => {
  await cache.write('device', 'a'.repeat(400_000));
  failWrites((index) => index >= 2);

  await expect(cache.write('device', 'b'.repeat(400_000))).rejects.toThrow('exampleChunkCount');

  expect(await cache.read('device')).toBeUndefined();
});
