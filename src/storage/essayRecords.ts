import { essaySchema, type Essay } from '../domain/essay';
import { essaySummarySchema, summariseEssay, type EssaySummary } from '../domain/essaySummary';
import { defineCollection, pairWithIds } from './defineCollection';
import type { Scope } from './keys';

const essays = defineCollection('essay', essaySchema);
const summaries = defineCollection('essaySummary', essaySummarySchema);

export const readEssay = essays.read;
export const readEssays = essays.readMany;
export const readAllEssays = essays.readAll;

/**
 * Leaves the summary absent, never out of date, until readSummaries rebuilds it. On iOS, writing so
 * short a value would rewrite the whole storage manifest at every autosave.
 */
export async function writeEssay(scope: Scope, essay: Essay): Promise<void> {
  await summaries.remove(scope, essay.id);
  await essays.write(scope, essay.id, essay);
}

/** Like writeEssay, in batches. It also stores the summaries, which saves reading the essays back. */
export async function writeEssays(scope: Scope, newEssays: Essay[]): Promise<void> {
  await summaries.removeMany(
    scope,
    newEssays.map((essay) => essay.id),
  );
  await essays.writeMany(scope, pairWithIds(newEssays));
  await rebuildSummaries(scope, newEssays);
}

export async function removeEssay(scope: Scope, essayId: string): Promise<void> {
  await summaries.remove(scope, essayId);
  await essays.remove(scope, essayId);
}

export async function readSummaries(scope: Scope): Promise<EssaySummary[]> {
  const essayIds = await essays.listIds(scope);
  const storedSummaries = await summaries.readMany(scope, essayIds);
  const summarisedIds = new Set(storedSummaries.map((summary) => summary.id));
  const unsummarisedEssays = await essays.readMany(
    scope,
    essayIds.filter((id) => !summarisedIds.has(id)),
  );
  return [...storedSummaries, ...(await rebuildSummaries(scope, unsummarisedEssays))];
}

async function rebuildSummaries(scope: Scope, storedEssays: Essay[]): Promise<EssaySummary[]> {
  const newSummaries = storedEssays.map(summariseEssay);
  // The essays are stored, so a failed write here only means another rebuild at the next launch.
  await Promise.allSettled([summaries.writeMany(scope, pairWithIds(newSummaries))]);
  return newSummaries;
}
