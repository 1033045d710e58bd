import { findBaseForm, isPluralNoun } from '../../lexicon/wordClasses';
import { addSuffixS, buildVerbPattern, replaceFrom, type PatternRule } from '../patternRule';

const PLURAL_SUBJECT =
  'we|they|(?:(?:the|many|some|most|these|those|young|other|my|a lot of) )?(?:people|children|men|women|students|teachers|parents|friends|teenagers|workers|schools|companies|cities|countries)';
const SINGULAR_SUBJECT =
  'he|she|it|(?:my|his|her|our) (?:mother|father|mum|mom|dad|sister|brother|friend|teacher|boss)';
const BASE_VERB =
  "are|have|do|don't|want|need|like|love|make|go|get|give|take|help|say|think|know|feel|mean|seem|depend|live|work|study|try|use|play|cook|teach|tell|come|become|keep|allow|learn|believe|pay|buy|eat|see|spend|start|stay|look|ask|watch";

const getPluralAuxiliary = replaceFrom({
  is: 'are',
  was: 'were',
  has: 'have',
  does: 'do',
  "doesn't": "don't",
  "isn't": "aren't",
});
const getSingularAuxiliary = replaceFrom({
  are: 'is',
  were: 'was',
  have: 'has',
  "don't": "doesn't",
});

function getSingularVerb(verb: string): string {
  return getSingularAuxiliary(verb) ?? addSuffixS(verb);
}

export const AGREEMENT_RULES: PatternRule[] = [
  {
    pattern: buildVerbPattern(PLURAL_SUBJECT, "doesn't|isn't|[a-z]+s"),
    fix: (verb) => getPluralAuxiliary(verb) ?? findBaseForm('verb', verb),
    category: 'agreement',
    explanation:
      'The subject is plural, so the verb must be plural too: “people are”, “they have”, “students think”.',
  },
  {
    pattern: buildVerbPattern(SINGULAR_SUBJECT, BASE_VERB),
    fix: getSingularVerb,
    category: 'agreement',
    explanation:
      'The subject is one person or thing, so a present-tense verb takes the -s form: “she has”, “it helps”.',
  },
  {
    pattern: buildVerbPattern('(?:every|some|no)(?:one|body|thing)|no one', BASE_VERB),
    fix: getSingularVerb,
    category: 'agreement',
    explanation:
      'Words like “everyone”, “someone” and “nothing” are singular, so the verb takes the -s form.',
  },
  {
    pattern: buildVerbPattern(
      'the (?:price|cost|number|use|amount|quality|level|lack|size|purpose|importance) of (?:the |these )?\\w+',
      'are|were',
    ),
    fix: getSingularAuxiliary,
    category: 'agreement',
    explanation: 'The verb agrees with the singular noun before “of”, not with the noun after it.',
  },
  {
    pattern:
      /(?<=\bthere )(?:is|was)(?= (?:(?:so |too )?many|several|some|two|three|a few|a lot of|lots of) (\w+))/gi,
    fix: (verb, noun) => (isPluralNoun(noun) ? getPluralAuxiliary(verb) : undefined),
    category: 'agreement',
    explanation: 'Use “there are” or “there were” before a plural noun.',
  },
  {
    // In "because of this students suffer", "this" is a pronoun.
    pattern: /(?<!\b(?:because of|due to|like|do|doing|despite|after) )\bthis(?= (\w+)(?![\w']))/gi,
    fix: (_, noun) => (isPluralNoun(noun) ? 'these' : undefined),
    category: 'agreement',
    explanation: 'Use “this” with one thing and “these” with more than one.',
  },
];
