import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import { loadDictionary } from '../../../../../src/content/dictionary';
import { formatCount } from '../../../../../src/domain/formatCount';
import { getLemma } from '../../../../../src/domain/text/getLemma';
import { countLemmas } from '../../../../../src/domain/vocabulary/countLemmas';
import { getFrequencyRank } from '../../lexicon/getFrequencyRank';
import { quoteList, quoteText } from '../../phrasing';
import type { ParsedEssay } from '../parseEssay';
import { citeExample } from './citeExample';
import type { Observation, Review } from './review';

const MIN_NOTABLE_RANK = 4000;
const WIDE_RANGE_SHARE = 0.06;
const NARROW_RANGE_SHARE = 0.03;
const OVERUSE_SHARE = 0.025;
const MIN_OVERUSE_COUNT = 6;

const PRECISE_ALTERNATIVES = [
  { pattern: /\bgood\b/gi, word: 'good', advice: 'Try “useful”, “effective” or “enjoyable”.' },
  { pattern: /\bbad\b/gi, word: 'bad', advice: 'Try “harmful”, “unfair” or “unpleasant”.' },
  { pattern: /\bbig\b/gi, word: 'big', advice: 'Try “large”, “major” or “serious”.' },
  { pattern: /\bnice\b/gi, word: 'nice', advice: 'Try “friendly”, “pleasant” or “comfortable”.' },
  {
    pattern: /\bthings\b/gi,
    word: 'things',
    advice: 'Name what you mean, such as “skills”, “activities” or “problems”.',
  },
  {
    pattern: /\bvery\b/gi,
    word: 'very',
    advice: 'Try one strong word, such as “essential” for “very important”.',
  },
  {
    pattern: /\ba\slot\b/gi,
    word: 'a lot',
    advice: 'Try “many”, “a great deal” or an exact number.',
  },
];

export function reviewVocabulary(essay: ParsedEssay): Review {
  const notableWords = listNotableWords(essay);
  const misspellingCount = essay.corrections.filter(({ type }) => type === 'spelling').length;
  const range =
    notableWords.length > 1
      ? `Your less common words include ${quoteList(notableWords)}.`
      : 'You use mostly simple, everyday words.';
  return {
    evidence:
      misspellingCount > 0
        ? `${range} You have ${formatCount(misspellingCount, 'spelling')} to check.`
        : range,
    observations: [
      checkRange(essay, notableWords),
      checkSpelling(essay),
      checkVagueWords(essay),
      checkOveruse(essay),
    ],
  };
}

/** The advanced words that are worth quoting, longest first. */
function listNotableWords({ advancedWords, corrections }: ParsedEssay): string[] {
  const notableWords = uniq(advancedWords).filter(
    (word) =>
      getFrequencyRank(getLemma(word)) > MIN_NOTABLE_RANK &&
      !corrections.some(({ original }) => original === word),
  );
  return orderBy(notableWords, 'length', 'desc');
}

function checkRange({ words, advancedWords }: ParsedEssay, notableWords: string[]): Observation {
  const share = uniq(advancedWords).length / words.length;
  // The criterion's comment quotes the first three.
  const examples = notableWords.slice(3);
  if (share >= WIDE_RANGE_SHARE && examples.length > 1) {
    return { strength: `You go beyond basic vocabulary, with words like ${quoteList(examples)}.` };
  }
  if (share >= NARROW_RANGE_SHARE) return {};
  return {
    weakness: 'You rely on very common words, so your ideas sound simpler than they are.',
    suggestion:
      'Before you write, list five precise words for your topic. Then use each of them once.',
  };
}

function checkSpelling(essay: ParsedEssay): Observation {
  const misspellings = essay.corrections.filter(({ type }) => type === 'spelling');
  const [firstMisspelling] = misspellings;
  if (!firstMisspelling) return { strength: 'The check found no spelling mistakes.' };
  const fixes = orderBy(
    uniq(misspellings.map(({ fix }) => fix)),
    (fix) => misspellings.filter((misspelling) => misspelling.fix === fix).length,
    'desc',
  );
  return {
    weakness: `You have ${formatCount(misspellings.length, 'spelling mistake')}${citeExample(essay, firstMisspelling, misspellings.length)}.`,
    suggestion: `Practise the spelling of ${quoteList(fixes)}: look, cover, write and check.`,
  };
}

function checkVagueWords({ body }: ParsedEssay): Observation {
  const mostUsed = maxBy(
    PRECISE_ALTERNATIVES.map((entry) => ({
      ...entry,
      count: body.match(entry.pattern)?.length ?? 0,
    })),
    'count',
  );
  if (!mostUsed || mostUsed.count < 2) return {};
  return {
    suggestion: `You use ${quoteText(mostUsed.word)} ${mostUsed.count} times. ${mostUsed.advice}`,
  };
}

function checkOveruse({ body, words, promptText = '' }: ParsedEssay): Observation {
  const promptLemmas = countLemmas(promptText, loadDictionary());
  const lemmaCounts = [...countLemmas(body, loadDictionary())].filter(
    ([lemma]) => !promptLemmas.has(lemma),
  );
  const [lemma, count] = maxBy(lemmaCounts, ([, lemmaCount]) => lemmaCount) ?? ['', 0];
  if (count < Math.max(MIN_OVERUSE_COUNT, words.length * OVERUSE_SHARE)) return {};
  return {
    weakness: `You use forms of the word ${quoteText(lemma)} ${count} times, which feels repetitive.`,
    suggestion: `Replace some uses of ${quoteText(lemma)} with a word of similar meaning, or join the sentences that repeat it.`,
  };
}
