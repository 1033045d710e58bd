import { Mutex } from 'async-mutex';

import { mergeImportedEssay } from '../domain/backup/mergeBackup';
import { isEditable, type Essay } from '../domain/essay';
import { summariseEssay, type EssaySummary } from '../domain/essaySummary';
import { pairWithIds } from '../storage/defineCollection';
import {
  readEssay,
  readEssays,
  readSummaries,
  removeEssay,
  writeEssay,
  writeEssays,
} from '../storage/essayRecords';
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
    const importedIds = importedEssays.map((essay) => essay.id);
    const localEssaysById = new Map(pairWithIds(await readEssays(scope, importedIds)));
    const merges = importedEssays.map((essay) =>
      mergeImportedEssay(localEssaysById.get(essay.id), essay),
    );
    const draftCopies = merges.flatMap((merge) => merge.draftCopy ?? []);
    const changedEssays = merges.flatMap((merge) => merge.essay ?? []);

    // A draft is replaced only after its copy is stored.
    await writeEssays(scope, draftCopies);
    await writeEssays(scope, changedEssays);
    return changedEssays.length;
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
  await writeEssay(getUserScope(userId), essay);
  cacheEssay(userId, essay.id, essay);
  replaceSummary(userId, essay.id, [summariseEssay(essay)]);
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
