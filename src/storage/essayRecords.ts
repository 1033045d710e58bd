import { essaySchema, type Essay } from '../domain/essay';
import { essaySummarySchema, summariseEssay, type EssaySummary } from '../domain/essaySummary';
import { defineCollection } from './defineCollection';
import type { Scope } from './keys';

const essays = defineCollection('essay', essaySchema);
const summaries = defineCollection('essaySummary', essaySummarySchema);

export const readEssay = essays.read;
export const readAllEssays = essays.readAll;

/**
 * The summary is removed first and written last. An interrupted write therefore leaves it missing,
 * which readSummaries repairs, and never out of date.
 */
export async function writeEssay(scope: Scope, essay: Essay): Promise<EssaySummary> {
  await summaries.remove(scope, essay.id);
  await essays.write(scope, essay.id, essay);
  return rebuildSummary(scope, essay);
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
  const rebuiltSummaries = await Promise.all(
    unsummarisedEssays.map((essay) => rebuildSummary(scope, essay)),
  );
  return [...storedSummaries, ...rebuiltSummaries];
}

async function rebuildSummary(scope: Scope, essay: Essay): Promise<EssaySummary> {
  const summary = summariseEssay(essay);
  // The essay itself is stored, so a failed write here only means another rebuild at next launch.
  await Promise.allSettled([summaries.write(scope, essay.id, summary)]);
  return summary;
}
