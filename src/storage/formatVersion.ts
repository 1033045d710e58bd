import { z } from 'zod';

import { defineValue } from './defineValue';

/** Raise it, and add a migration here, whenever a stored record changes incompatibly. */
const FORMAT_VERSION = 1;

const storedFormatVersion = defineValue('formatVersion', z.int());

export async function isStorageFromNewerRelease(): Promise<boolean> {
  const version = await storedFormatVersion.read('device');
  return version !== undefined && version > FORMAT_VERSION;
}

export function recordFormatVersion(): Promise<void> {
  return storedFormatVersion.write('device', FORMAT_VERSION);
}
