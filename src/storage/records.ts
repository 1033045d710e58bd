import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import type { z } from 'zod';

import { getScopePrefix, type Scope } from './keys';
import { parseValue } from './parseValue';
import { reportStorageProblem, StorageWriteError } from './storageProblems';

/** On a phone, multiGet takes time quadratic in its number of keys. */
const READ_BATCH_SIZE = 250;
/** On iOS, each call that adds a key rewrites a manifest of all keys and all short values. */
const WRITE_BATCH_SIZE = 250;

const unreadableKeys = new Set<string>();
const erasedScopes = new Set<Scope>();
let pendingKeyList: Promise<readonly string[]> | undefined;

export async function listRecordNames(scope: Scope, namePrefix = ''): Promise<string[]> {
  const scopePrefix = getScopePrefix(scope);
  const keyPrefix = scopePrefix + namePrefix;
  return (await listAllKeys())
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(scopePrefix.length));
}

/** Overlapping calls, as at launch, share one result. Storage calls finish in the order made. */
function listAllKeys(): Promise<readonly string[]> {
  pendingKeyList ??= AsyncStorage.getAllKeys().finally(() => (pendingKeyList = undefined));
  return pendingKeyList;
}

/** Returns the records that exist and are valid. An unreadable one is reported and left in place. */
export async function readRecords<Value>(
  scope: Scope,
  names: string[],
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const keys = names.map((name) => getScopePrefix(scope) + name);
  const entries: TextEntry[] = [];
  for (const batch of chunk(keys, READ_BATCH_SIZE)) entries.push(...(await readTexts(batch)));
  return entries.flatMap(([key, text]) => {
    if (text === null) return [];
    try {
      return [parseValue(schema, JSON.parse(text))];
    } catch {
      markUnreadable(key);
      return [];
    }
  });
}

type TextEntry = readonly [key: string, text: string | null];

/** One unreadable row fails a whole multiGet, so a failed batch is read again key by key. */
function readTexts(keys: string[]): Promise<readonly TextEntry[]> {
  return AsyncStorage.multiGet(keys).catch(() => Promise.all(keys.map(readText)));
}

async function readText(key: string): Promise<TextEntry> {
  try {
    return [key, await AsyncStorage.getItem(key)];
  } catch {
    markUnreadable(key);
    return [key, null];
  }
}

function markUnreadable(key: string): void {
  if (!unreadableKeys.has(key)) reportStorageProblem('read-failed');
  unreadableKeys.add(key);
}

/**
 * Validates first, because a record that fails its schema could never be read back. After a
 * rejection, any subset of `records` may have been written.
 */
export async function writeRecords<Value>(
  scope: Scope,
  records: [name: string, value: Value][],
  schema: z.ZodType<Value>,
): Promise<void> {
  for (const batch of chunk(records, WRITE_BATCH_SIZE)) {
    if (erasedScopes.has(scope)) return;
    const names = batch.map(([name]) => name);
    await runWrite(scope, names, async () => {
      const entries: [key: string, text: string][] = [];
      for (const [name, value] of batch) {
        const key = getScopePrefix(scope) + name;
        entries.push([key, JSON.stringify(parseValue(schema, value))]);
        if (unreadableKeys.has(key)) await copyUnreadableRecord(scope, name);
      }
      await AsyncStorage.multiSet(entries);
    });
  }
}

async function copyUnreadableRecord(scope: Scope, name: string): Promise<void> {
  const scopePrefix = getScopePrefix(scope);
  const text = await AsyncStorage.getItem(scopePrefix + name);
  if (text !== null)
    await AsyncStorage.setItem(`${scopePrefix}unreadable:${Date.now()}:${name}`, text);
  unreadableKeys.delete(scopePrefix + name);
}

export async function removeRecords(scope: Scope, names: string[]): Promise<void> {
  const keys = names.map((name) => getScopePrefix(scope) + name);
  if (keys.length > 0) await runWrite(scope, names, () => AsyncStorage.multiRemove(keys));
}

/** Removes a deleted account's records, and drops later writes from its requests still in flight. */
export async function eraseScope(scope: Scope): Promise<void> {
  erasedScopes.add(scope);
  await removeRecords(scope, await listRecordNames(scope));
}

async function runWrite(scope: Scope, names: string[], write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (cause) {
    reportStorageProblem('write-failed');
    throw new StorageWriteError(
      `write to storage keys ${names.join(', ')} in scope ${scope} failed`,
      { cause },
    );
  }
}
