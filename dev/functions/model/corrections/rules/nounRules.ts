import { findBaseForm, isPluralNoun } from '../../lexicon/wordClasses';
import { addSuffixS, replaceFrom, type PatternRule } from '../patternRule';

const COUNTABLE_NOUN =
  'student|teacher|friend|parent|person|child|reason|thing|way|year|month|week|day|hour|problem|country|city|job|idea|example|benefit|advantage|activity|opportunity|mistake|book|place';

/** Words that cannot continue a noun phrase. It excludes "many job offers" and "three day trip". */
const NOUN_PHRASE_END = String.raw`(?=[.,!?]| (?:are|were|have|do|don't|can|will|would|who|that|why|to|in|for|ago|think|want|like|because)\b)`;

const getIrregularPlural = replaceFrom({ person: 'people', child: 'children' });

export const NOUN_RULES: PatternRule[] = [
  {
    pattern:
      /\b(many )?(information|advice|knowledge|homework|equipment|furniture|luggage|feedback|pollution)s\b/gi,
    fix: (_, quantifier, noun) => (quantifier ? `a lot of ${noun}` : noun),
    category: 'plurals',
    explanation: 'This noun is uncountable, so it has no plural with -s.',
  },
  {
    pattern: new RegExp(
      `\\b(children|women|men|(?<=\\b(?:some|most|young|lot of) )people)s${NOUN_PHRASE_END}`,
      'gi',
    ),
    fix: (_, noun) => noun,
    category: 'plurals',
    explanation: 'This word is already plural, so it needs no -s.',
  },
  {
    pattern: new RegExp(
      `(?<=\\b(?:many|several|these|those|few|two|three|four|five) )(?:${COUNTABLE_NOUN})${NOUN_PHRASE_END}`,
      'gi',
    ),
    fix: (noun) => getIrregularPlural(noun) ?? addSuffixS(noun),
    category: 'plurals',
    explanation: 'After a number or a word like “many” or “these”, the noun is plural.',
  },
  {
    pattern:
      /(?<=\b(?:every|another) )[a-z]+s\b(?!')(?=[.,]| (?:is|are|has|have|can|will|should|in|who|that)\b)/gi,
    fix: (noun) => findBaseForm('noun', noun),
    category: 'plurals',
    explanation:
      'After “every” or “another”, the noun is singular. For a plural, use “all” or “other”.',
  },
  {
    pattern: /(?<=^|\b(?:too|so) )much(?= (\w+))/gi,
    fix: (_, noun) => (isPluralNoun(noun) ? 'many' : undefined),
    category: 'plurals',
    explanation:
      'Use “many” with things that you can count, and “much” with things that you cannot.',
  },
  {
    pattern: new RegExp(
      `(?<=\\b(?:is|was|be|it's|is not) )(?:very )?(?:good|bad|great|big|important)(?= (?:idea|way|thing|problem|place|person|example)${NOUN_PHRASE_END})`,
      'gi',
    ),
    fix: (adjective) => `${/^i/i.test(adjective) ? 'an' : 'a'} ${adjective}`,
    category: 'articles',
    explanation:
      'A singular countable noun needs an article, even with an adjective: “a good idea”.',
  },
  {
    pattern:
      /\b(at|in|is|one of) (same|(?<=of )(?:most|best|biggest)|(?<=is )best(?= (?:way|thing|place)\b))\b(?!-)/gi,
    fix: (_, previousWord, adjective) => `${previousWord} the ${adjective}`,
    category: 'articles',
    explanation: 'Use “the” before “same” and before superlatives such as “best” and “most”.',
  },
  {
    pattern: new RegExp(
      `\\b(in|to|from|around|on) (United States|United Kingdom|USA|UK|world|internet)${NOUN_PHRASE_END}`,
      'gi',
    ),
    fix: (_, preposition, name) => `${preposition} the ${name}`,
    category: 'articles',
    explanation:
      'Some names always take “the”: the world, the internet, the UK, the United States.',
  },
];
