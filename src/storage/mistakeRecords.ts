import partition from 'lodash/partition';
import { z } from 'zod';

import { forecastSchema, updateForecast, type Forecast } from '../domain/mistakes/forecast';
import { mistakeCardSchema, type MistakeCard } from '../domain/mistakes/mistakeCard';
import { defineChunkedCache } from './defineChunkedCache';
import { defineCollection } from './defineCollection';
import type { Scope } from './keys';

/** Launch lists every storage key, so the cards share at most 256 records. */
const storedShards = defineCollection('mistakeCards', z.array(mistakeCardSchema));
const storedForecast = defineChunkedCache('mistakeForecast', forecastSchema);

export const listShardIds = storedShards.listIds;

export function getShardId(card: MistakeCard): string {
  return card.id.slice(-2);
}

export async function readAllMistakeCards(scope: Scope): Promise<MistakeCard[]> {
  return (await storedShards.readAll(scope)).flat();
}

export async function readForecast(scope: Scope): Promise<Forecast> {
  return (
    (await storedForecast.read(scope)) ?? rebuildForecast(scope, await readAllMistakeCards(scope))
  );
}

export function rebuildForecast(scope: Scope, allCards: MistakeCard[]): Promise<Forecast> {
  return cacheForecast(scope, updateForecast([], [], allCards));
}

/**
 * Applies `update` to each shard and returns the new forecast. The stored forecast is removed first
 * and written last, so an interruption leaves it absent and never out of date.
 */
export async function updateShards(
  scope: Scope,
  shardIds: string[],
  update: (cards: MistakeCard[], shardId: string) => MistakeCard[],
): Promise<Forecast> {
  const forecast = await readForecast(scope);
  const shards = await Promise.all(
    shardIds.map(async (shardId) => {
      const oldCards = (await storedShards.read(scope, shardId)) ?? [];
      return { shardId, oldCards, newCards: update(oldCards, shardId) };
    }),
  );
  const changes = shards.filter(
    ({ oldCards, newCards }) => JSON.stringify(oldCards) !== JSON.stringify(newCards),
  );
  if (changes.length === 0) return forecast;

  const [emptied, updated] = partition(changes, (change) => change.newCards.length === 0);
  await storedForecast.remove(scope);
  await storedShards.writeMany(
    scope,
    updated.map((change) => [change.shardId, change.newCards]),
  );
  await storedShards.removeMany(
    scope,
    emptied.map((change) => change.shardId),
  );
  const oldCards = changes.flatMap((change) => change.oldCards);
  const newCards = changes.flatMap((change) => change.newCards);
  return cacheForecast(scope, updateForecast(forecast, oldCards, newCards));
}

async function cacheForecast(scope: Scope, forecast: Forecast): Promise<Forecast> {
  // The cards are stored, so a failed write here only means a rebuild at the next read.
  await Promise.allSettled([storedForecast.write(scope, forecast)]);
  return forecast;
}
