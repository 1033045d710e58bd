import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { correctionCategorySchema, type Correction } from '../correction';
import type { AnalysedEssay } from '../essay';
import { countSchema, idSchema, timestampSchema } from '../primitives';
import { normalizePhrase } from './normalizePhrase';

const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** The `dueAt` of a card that has had no review since the learner last made its mistake. */
export const DUE_IMMEDIATELY = 0;

const memoryStateSchema = z.object({
  stability: z.number().min(0.001),
  difficulty: z.number().min(1).max(10),
  reviewCount: countSchema,
  lapseCount: countSchema,
  reviewedAt: timestampSchema,
});

/** A card holds none of the learner's text. Its sentence is read from one of its essays. */
export const mistakeCardSchema = z.object({
  id: z.string().regex(/^[0-9a-f]{16}$/),
  category: correctionCategorySchema,
  /** The essays that contain the mistake, in the order in which they were added. */
  essayIds: z.array(idSchema).min(1),
  /** The start of a local day, or DUE_IMMEDIATELY. */
  dueAt: timestampSchema,
  /** The FSRS state; absent until the first review. */
  memoryState: memoryStateSchema.optional(),
  /** A removed card is kept, so that the same correction does not create it again. */
  isRemoved: z.boolean(),
  /** When the mistake was last made or reviewed. */
  updatedAt: timestampSchema,
});
export type MistakeCard = z.infer<typeof mistakeCardSchema>;

export function listReviewableCorrections({ feedback }: AnalysedEssay): Correction[] {
  return feedback.corrections.filter((correction) => correction.type !== 'style');
}

/** The 64-bit FNV-1a hash of the change, so a repeated mistake has one id in every essay. */
export function getCardId({ original, fix }: Correction): string {
  let hash = FNV_OFFSET_BASIS;
  for (const character of `${normalizePhrase(original)}\n${normalizePhrase(fix)}`) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.charCodeAt(0))) * FNV_PRIME);
  }
  return hash.toString(16).padStart(16, '0');
}

export function createCards(essay: AnalysedEssay): MistakeCard[] {
  const cards = listReviewableCorrections(essay).map((correction) => ({
    id: getCardId(correction),
    category: correction.category,
    essayIds: [essay.id],
    dueAt: DUE_IMMEDIATELY,
    isRemoved: false,
    updatedAt: essay.feedback.createdAt,
  }));
  return uniqBy(cards, 'id');
}

/**
 * Merges by id, and changes nothing when repeated. The later copy sets `dueAt`, so making a mistake
 * again after its review brings its card back.
 */
export function mergeCards(cards: MistakeCard[], incomingCards: MistakeCard[]): MistakeCard[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  for (const incomingCard of incomingCards) {
    const card = cardsById.get(incomingCard.id) ?? incomingCard;
    const [earlier, later] =
      incomingCard.updatedAt > card.updatedAt ? [card, incomingCard] : [incomingCard, card];
    cardsById.set(card.id, {
      ...later,
      essayIds: union(card.essayIds, incomingCard.essayIds),
      memoryState: later.memoryState ?? earlier.memoryState,
      isRemoved: card.isRemoved || incomingCard.isRemoved,
    });
  }
  return [...cardsById.values()];
}

/** A card stays for as long as another essay contains its mistake. */
export function removeEssayFromCards(cards: MistakeCard[], essayId: string): MistakeCard[] {
  return cards
    .map((card) => ({ ...card, essayIds: card.essayIds.filter((id) => id !== essayId) }))
    .filter((card) => card.essayIds.length > 0);
}
