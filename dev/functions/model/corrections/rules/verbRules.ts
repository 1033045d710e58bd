import { findBaseForm, hasDominantPartOfSpeech } from '../../lexicon/wordClasses';
import type { PatternRule } from '../patternRule';

export const VERB_RULES: PatternRule[] = [
  {
    // "Can" and "could" are absent because of "do all you can to help".
    pattern: /\b(must|should|shouldn't|cannot|can't|may) to(?= (\w+))/gi,
    fix: (_, modal, verb) => (hasDominantPartOfSpeech('verb', verb) ? modal : undefined),
    category: 'verb-form',
    explanation: 'After a modal verb such as “must” or “should”, use the verb without “to”.',
  },
  {
    pattern:
      /(?<=\b(?:I|you|he|she|it|we|they|that|this|people|students) (?:can|could|will|would|should|must|might|can't|won't) )(?!(?:is|was|means|as)\b)[a-z]+(?:s|ed)\b/gi,
    fix: (verb) => findBaseForm('verb', verb),
    category: 'verb-form',
    explanation:
      'After “can”, “will” or “should”, use the base form of the verb. For a passive meaning, add “be” instead: “can be used”.',
  },
  {
    pattern:
      /(?<=\b(?:I|you|he|she|it|we|they) (?:don't|doesn't|do not|does not) )(?!is\b)[a-z]+(?:s|ed)\b/gi,
    fix: (verb) => findBaseForm('verb', verb),
    category: 'verb-form',
    explanation: 'After “don’t” or “doesn’t”, use the base form of the verb.',
  },
  {
    pattern:
      /\b(I|we|they|you|people)(?: am|'m| are|'re) ((?:totally |strongly |completely )?(?:dis)?agree)\b/gi,
    fix: (_, subject, verb) => `${subject} ${verb}`,
    category: 'verb-form',
    explanation: '“Agree” and “disagree” are verbs, so they do not need “am” or “are”.',
  },
  {
    pattern: /(?<=\blook(?:s|ing)? forward to )(?:hear|see|meet|visit|read|receive)\b/gi,
    fix: (verb) => `${verb.replace(/ve$/, 'v')}ing`,
    category: 'verb-form',
    explanation: 'After “look forward to”, use the -ing form.',
  },
  {
    // In "the things they want do not matter", "want" ends a relative clause.
    pattern: /\b(wants?|would like) (be|go|get|learn|know|see|buy|become|say|tell)\b/gi,
    fix: (_, firstVerb, secondVerb) => `${firstVerb} to ${secondVerb}`,
    category: 'verb-form',
    explanation: 'After “want” or “would like”, put “to” before the next verb.',
  },
  {
    pattern: /\bfor (?:to )?(be|get|learn|make|improve|buy|know|become|take|find|achieve)\b(?!-)/gi,
    fix: (_, verb) => `to ${verb}`,
    category: 'verb-form',
    explanation: 'To give a purpose, use “to” and the verb. “For” needs a noun or an -ing form.',
  },
  {
    pattern:
      /(?<=\b(?:because|I think|I believe) )is(?= (?:a|an|not|very|so|too|more|the|good|bad|better|important|easy|hard|difficult)\b)(?<!\b(?:what|which|that|who|thing|something|one) I \w+ is)/gi,
    fix: 'it is',
    category: 'sentence-structure',
    explanation:
      'This part of the sentence has no subject. Add one, such as “it”, before the verb.',
  },
  {
    pattern:
      /^is(?= (?:very |not )?(?:important|good|better|easy|hard|difficult|necessary|true|possible) (?:to|that|for)\b[^?]*$)/gi,
    fix: 'it is',
    category: 'sentence-structure',
    explanation: 'An English sentence needs a subject. Start with “It is”.',
  },
  {
    pattern: /(?<=^(?:although|even though) [^,]+, )but (\w+)/gi,
    fix: (_, nextWord) => nextWord,
    category: 'sentence-structure',
    explanation: 'Use “although” or “but” in a sentence, not both.',
  },
  {
    pattern:
      /(?<=\b(?:don't|doesn't|didn't|won't|never) (?:do|have|know|learn|get|say|see|want) )no(thing|body)\b/gi,
    fix: (_, ending) => `any${ending}`,
    category: 'sentence-structure',
    explanation:
      'Use only one negative word. After “not” or “never”, write “anything” or “anybody”.',
  },
];
