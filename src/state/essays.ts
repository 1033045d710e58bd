import { Mutex } from 'async-mutex';

import { mergeImportedEssay } from '../domain/backup/mergeBackup';
import { isEditable, type Essay } from '../domain/essay';
import type { EssaySummary } from '../domain/essaySummary';
import { readEssay, readSummaries, removeEssay, writeEssay } from '../storage/essayRecords';
import { getUserScope } from '../storage/keys';
import { createUserStore } from './createUserStore';

interface EssayState {
  /** One for each essay, in no particular order. */
  summaries: EssaySummary[];
  /** The essays opened or written since launch. Null marks one that is deleted or unreadable. */
  essaysById: ReadonlyMap<string, Essay | null>;
}

export const useEssayStore = createUserStore<EssayState>({ summaries: [], essaysById: new Map() });

/** Keeps an autosave, an arriving result and a deletion from interleaving. */
const essayMutex = new Mutex();

/** Reads the summaries from storage and drops the cached essays. */
export function loadEssaySummaries(userId: string): Promise<void> {
  return essayMutex.runExclusive(async () => {
    const summaries = await readSummaries(getUserScope(userId));
    useEssayStore.setStateFor(userId, { summaries, essaysById: new Map() });
  });
}

export function loadEssay(userId: string, essayId: string): Promise<Essay | undefined> {
  return essayMutex.runExclusive(async () => {
    const essay = await readEssay(getUserScope(userId), essayId);
    cacheEssay(userId, essayId, essay ?? null);
    return essay;
  });
}

/** Does nothing once the stored essay has been sent for analysis, so a late autosave is harmless. */
export function saveDraft(userId: string, draft: Essay): Promise<void> {
  return essayMutex.runExclusive(async () => {
    const storedEssay = await readEssay(getUserScope(userId), draft.id);
    if (!storedEssay || isEditable(storedEssay)) await storeEssay(userId, draft);
  });
}

/** Returns the updated essay, or undefined when the essay no longer exists. */
export function updateEssay(
  userId: string,
  essayId: string,
  getChanges: (essay: Essay) => Partial<Essay>,
): Promise<Essay | undefined> {
  return essayMutex.runExclusive(async () => {
    const storedEssay = await readEssay(getUserScope(userId), essayId);
    if (!storedEssay) return undefined;
    const essay = { ...storedEssay, ...getChanges(storedEssay) };
    await storeEssay(userId, essay);
    return essay;
  });
}

/** Merges essays from a backup. Returns how many were added or replaced. */
export function importEssays(userId: string, importedEssays: Essay[]): Promise<number> {
  const scope = getUserScope(userId);
  return essayMutex.runExclusive(async () => {
    let changedCount = 0;
    for (const importedEssay of importedEssays) {
      const essays = mergeImportedEssay(await readEssay(scope, importedEssay.id), importedEssay);
      for (const essay of essays) await writeEssay(scope, essay);
      if (essays.length > 0) changedCount += 1;
    }
    return changedCount;
  });
}

/** Removes the essay alone. deleteEssay also removes what belongs to it. */
export function removeEssayRecord(userId: string, essayId: string): Promise<void> {
  return essayMutex.runExclusive(async () => {
    await removeEssay(getUserScope(userId), essayId);
    cacheEssay(userId, essayId, null);
    replaceSummary(userId, essayId, []);
  });
}

async function storeEssay(userId: string, essay: Essay): Promise<void> {
  const summary = await writeEssay(getUserScope(userId), essay);
  cacheEssay(userId, essay.id, essay);
  replaceSummary(userId, essay.id, [summary]);
}

function cacheEssay(userId: string, essayId: string, essay: Essay | null): void {
  useEssayStore.setStateFor(userId, ({ essaysById }) => ({
    essaysById: new Map(essaysById).set(essayId, essay),
  }));
}

function replaceSummary(userId: string, essayId: string, replacements: EssaySummary[]): void {
  useEssayStore.setStateFor(userId, ({ summaries }) => ({
    summaries: summaries.filter((summary) => summary.id !== essayId).concat(replacements),
  }));
}
