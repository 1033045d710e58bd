import compact from 'lodash/compact';

import { isStopWord } from '../../../../src/domain/text/isStopWord';
import { findCorrections } from '../corrections/findCorrections';
import { defineWord } from '../lexicon/defineWord';
import { formatChange } from './feedbackAnswers';
import { escapeMarkdown, formatBullets } from './markdown';

const MAX_LISTED_CORRECTIONS = 5;

const DIFFERENCE_PATTERN = /difference between\W+([a-z-]+)\W+and\W+([a-z-]+)\W*$/i;
const DEFINITION_PATTERN =
  /(?:what does\W+(?=[a-z-]+\W+mean)|(?:meaning of|define|synonyms? (?:for|of)|another word for)(?: the word)?\W+)([a-z-]+)/i;
const CHECK_REQUEST_PATTERN =
  /^(?:is (?:this|it)(?: sentence)? (?:correct|right|ok)|(?:can you |please )?(?:check|correct|fix) this(?: sentence)?)\s*[:?"“][\s"“]*(\w.*?)["”?\s]*$/is;

export function answerAboutWords(message: string): string | undefined {
  const [, ...words] = DIFFERENCE_PATTERN.exec(message) ?? DEFINITION_PATTERN.exec(message) ?? [];
  const definitions = words.map(formatDefinition);
  return definitions.length > 0 && definitions.every(Boolean)
    ? definitions.join('\n\n')
    : undefined;
}

function formatDefinition(word: string): string | undefined {
  // WordNet has no function words, only lookalikes such as "IT" for "it".
  const entry = isStopWord(word.toLowerCase()) ? null : defineWord(word).entry;
  if (!entry) return undefined;
  return compact([
    `**${word}** (${entry.partOfSpeech}): ${entry.definition}.`,
    entry.synonyms.length > 0 && `Similar words: *${entry.synonyms.join(', ')}*`,
  ]).join(' ');
}

export async function answerCheckRequest(message: string): Promise<string | undefined> {
  const text = CHECK_REQUEST_PATTERN.exec(message)?.[1];
  if (!text) return undefined;
  const corrections = await findCorrections(text);
  if (corrections.length === 0) return 'I found no mistakes there, but I cannot find every kind.';
  const items = corrections
    .slice(0, MAX_LISTED_CORRECTIONS)
    .map((correction) => `${formatChange(correction)}: ${escapeMarkdown(correction.explanation)}`);
  return `Here is what I would change:\n\n${formatBullets(items)}`;
}
