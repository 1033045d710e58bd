import uniq from 'lodash/uniq';

import type { Sentence } from '../../../../src/domain/text/splitSentences';

function buildPhrasePattern(phraseList: string): RegExp {
  return new RegExp(`\\b(?:${phraseList.split(/,\s+/).join('|')})\\b`, 'g');
}

export const LINKING_PHRASES = buildPhrasePattern(`however, therefore, moreover, furthermore,
  nevertheless, consequently, meanwhile, instead, although, even though, whereas, while, despite,
  unless, because, since, so that, as a result, in addition, in contrast, by contrast,
  on the other hand, for example, for instance, such as, in fact, similarly, firstly, first of all,
  secondly, thirdly, finally, afterwards, after that, in conclusion, to sum up, overall, otherwise,
  thus, besides, unfortunately, for this reason, not only, even so, admittedly, rather than`);

export const EXAMPLE_PHRASES = buildPhrasePattern(
  'for example, for instance, such as, an example, one example, in my experience, when i was, last year, to illustrate, according to',
);

export const REASON_PHRASES = buildPhrasePattern(
  'because, therefore, as a result, this means, which means, that is why, so that, due to, consequently',
);

export const OPINION_PHRASES = buildPhrasePattern(
  'in my (?:opinion|view), my point of view, i (?:\\w+ly |would )?(?:believe|think|agree|disagree|argue|prefer)',
);

export const CONTRAST_PHRASES = buildPhrasePattern(
  'however, although, on the other hand, critics, opponents, admittedly, nevertheless, whereas, by contrast, in contrast',
);

export const CONCLUSION_PHRASES = buildPhrasePattern(
  'in conclusion, to conclude, to sum up, in summary, all in all, overall, on balance, for these reasons, in short, ultimately',
);

export const COMPARISON_PHRASES = buildPhrasePattern(
  'than, compared, whereas, while, by contrast, in contrast, highest, lowest, largest, smallest, most, least, twice, doubled',
);

export const REFLECTION_PHRASES = buildPhrasePattern(
  'i (?:have |had |now )?(?:learned|learnt|reali[sz]ed?|understood|understand|discovered|felt|feel), taught me, changed me, looking back',
);

export const INFORMAL_PHRASES = buildPhrasePattern(
  'stuff, kids, guys, okay, ok, awesome, gonna, wanna, pretty much, a bunch of, tons of, lots of',
);

/** Inflected and derived forms, which weaker writers avoid. */
export const DERIVED_WORDS = /\b(?!\w*thing)\w{2,}(?:[^e ]ed|ing|ly)\b/g;

const PAST_PARTICIPLE = String.raw`(?:\w+[^e ]ed|been|done|made|given|taken|known|seen|shown|taught|told|built)`;

/** Perfect and passive verbs, gerunds after a preposition, conditionals and subordinate clauses. */
export const COMPLEX_STRUCTURES =
  buildPhrasePattern(String.raw`(?:have|has|had|be|been|being|is|are|was|were) (?:\w+ly |not |never )?${PAST_PARTICIPLE},
  (?:of|by|in|for|from|about|without|on|after|before|than) (?!\w*thing)\w+ing,
  would, could, might, may, which, whose, while, whereas, as, although, though, whether, since, unless,
  until, instead, rather, once, throughout, through, within, towards?, into, such`);

/** Returns the distinct matches of one of the patterns above, in lower case and text order. */
export function findPhrases(sentences: Sentence[], pattern: RegExp): string[] {
  return uniq(
    sentences.flatMap(
      ({ words }) =>
        words
          .map((word) => word.normalized)
          .join(' ')
          .match(pattern) ?? [],
    ),
  );
}
