import type { Definition } from '../domain/callables';
import type { Excerpt } from '../domain/createExcerpt';
import { getDisplayTitle } from '../domain/essay';
import { listScoredSummaries } from '../domain/essaySummary';
import { findUsage } from '../domain/vocabulary/findUsage';
import type { VocabularyEntry } from '../domain/vocabulary/totals';
import { callAsUser } from '../firebase/callables';
import { readEssay } from '../storage/essayRecords';
import { getUserScope } from '../storage/keys';
import { storedDefinitions } from '../storage/vocabularyRecords';
import { useEssayStore } from './essays';
import { runInBackground } from './runInBackground';

interface OwnSentence {
  excerpt: Excerpt;
  essayTitle: string;
}

/** Returns undefined when `word` is not cached and `canUseServer` is false. */
export async function loadDefinition(
  userId: string,
  word: string,
  canUseServer: boolean,
): Promise<Definition | undefined> {
  const scope = getUserScope(userId);
  const cachedDefinition = await storedDefinitions.read(scope, word);
  if (cachedDefinition || !canUseServer) return cachedDefinition;
  const definition = await callAsUser(userId, 'defineWord', { word });
  runInBackground(storedDefinitions.write(scope, word, definition));
  return definition;
}

/** Reads the newest essay that uses the word. No sentence is stored, so it goes with its essay. */
export async function findOwnSentence(
  userId: string,
  { word, firstSeenAt, lastSeenAt }: VocabularyEntry,
): Promise<OwnSentence | undefined> {
  const candidates = listScoredSummaries(useEssayStore.getState().summaries).filter(
    ({ result }) => firstSeenAt <= result.analysedAt && result.analysedAt <= lastSeenAt,
  );
  for (const summary of candidates.toReversed()) {
    const essay = await readEssay(getUserScope(userId), summary.id);
    const excerpt = essay && findUsage(essay.body, word);
    if (excerpt) return { excerpt, essayTitle: getDisplayTitle(summary) };
  }
  return undefined;
}
