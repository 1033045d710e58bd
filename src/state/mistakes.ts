import { Mutex } from 'async-mutex';
import groupBy from 'lodash/groupBy';

import type { AnalysedEssay } from '../domain/essay';
import type { Forecast } from '../domain/mistakes/forecast';
import {
  createCards,
  mergeCards,
  removeEssayFromCards,
  type MistakeCard,
} from '../domain/mistakes/mistakeCard';
import { getUserScope, type Scope } from '../storage/keys';
import {
  getShardId,
  listShardIds,
  readAllMistakeCards,
  readForecast,
  rebuildForecast,
  updateShards,
} from '../storage/mistakeRecords';
import { createUserStore } from './createUserStore';

export const useMistakeStore = createUserStore<{ forecast: Forecast }>({ forecast: [] });

const cardMutex = new Mutex();

export function loadMistakeForecast(userId: string): Promise<void> {
  return runAndPublishForecast(userId, readForecast);
}

/** Also recounts the forecast, which would otherwise include the cards of a damaged record. */
export function loadMistakeCards(userId: string): Promise<MistakeCard[]> {
  return cardMutex.runExclusive(async () => {
    const scope = getUserScope(userId);
    const cards = await readAllMistakeCards(scope);
    useMistakeStore.setStateFor(userId, { forecast: await rebuildForecast(scope, cards) });
    return cards;
  });
}

/** Idempotent. */
export function addMistakeCards(userId: string, essay: AnalysedEssay): Promise<void> {
  return importMistakeCards(userId, createCards(essay));
}

/** Idempotent. mergeCards says how two copies of a card combine. */
export function importMistakeCards(userId: string, incomingCards: MistakeCard[]): Promise<void> {
  const cardsByShardId = groupBy(incomingCards, getShardId);
  return runAndPublishForecast(userId, (scope) =>
    updateShards(scope, Object.keys(cardsByShardId), (cards, shardId) =>
      mergeCards(cards, cardsByShardId[shardId] ?? []),
    ),
  );
}

/** Idempotent, and works after the essay's record is gone. */
export function deleteMistakeCards(userId: string, essayId: string): Promise<void> {
  return runAndPublishForecast(userId, async (scope) =>
    updateShards(scope, await listShardIds(scope), (cards) => removeEssayFromCards(cards, essayId)),
  );
}

export function updateMistakeCard(
  userId: string,
  card: MistakeCard,
  changes: Partial<MistakeCard>,
): Promise<void> {
  return runAndPublishForecast(userId, (scope) =>
    updateShards(scope, [getShardId(card)], (cards) =>
      cards.map((storedCard) =>
        storedCard.id === card.id ? { ...storedCard, ...changes } : storedCard,
      ),
    ),
  );
}

/** Leaves no record, unlike `isRemoved`, so the same mistake can create the card again. */
export function discardMistakeCard(userId: string, card: MistakeCard): Promise<void> {
  return runAndPublishForecast(userId, (scope) =>
    updateShards(scope, [getShardId(card)], (cards) => cards.filter(({ id }) => id !== card.id)),
  );
}

function runAndPublishForecast(
  userId: string,
  operation: (scope: Scope) => Promise<Forecast>,
): Promise<void> {
  return cardMutex.runExclusive(async () => {
    useMistakeStore.setStateFor(userId, { forecast: await operation(getUserScope(userId)) });
  });
}
