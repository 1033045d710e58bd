import type { CorrectionCategory } from '../../../../../src/domain/correction';
import { replaceFrom, type PatternRule } from '../patternRule';

type PhraseRule = [pattern: RegExp, fix: PatternRule['fix'], explanation: string];

const PREPOSITION_RULES: PhraseRule[] = [
  [/(?<=\bdepend(?:s|ed|ing)? )(?:of|from)\b/gi, 'on', 'The verb “depend” takes “on”.'],
  [
    /\b(?:in|by)(?= the other hand,)|^in(?= the other hand\b)/gi,
    'on',
    'The phrase is “on the other hand”.',
  ],
  [/\bin(?= my point of view)/gi, 'from', 'Write “from my point of view” or “in my opinion”.'],
  [/^(?:on|for|from)(?= my opinion)/gi, 'in', 'The phrase is “in my opinion”.'],
  [
    /\blisten(?:s|ed|ing)?(?= (?:music|me|him|her|them|my|your|their)\b)/gi,
    (verb) => `${verb} to`,
    'We “listen to” something or someone.',
  ],
  [
    /(?<=\bmarried )with(?= (?:him|her|my)\b| a (?:man|woman|doctor|teacher)\b)/gi,
    'to',
    'A person is “married to” someone.',
  ],
  [/(?<=\binterested )(?:on|about)\b/gi, 'in', '“Interested” takes “in”.'],
  [/(?<=\b(?:is|are|be|am) responsible )of\b/gi, 'for', '“Responsible” takes “for”.'],
  [
    /(?<=\b(?:to|can|will|should|not|more) (?:focus|concentrate) )in(?= (?:their|your|my|our|what|one|other)\b)/gi,
    'on',
    'We “focus on” or “concentrate on” something.',
  ],
  [/(?<=\bpay(?:s|ing)? (?:more )?attention )on\b/gi, 'to', 'The phrase is “pay attention to”.'],
  [
    /\b(?:in|at)(?= (?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?\b(?!'| school))/gi,
    'on',
    'Use “on” with days of the week.',
  ],
  [
    /\b(go|goes|going|went|come|came|get|got|back) to home\b(?![- ]school)/gi,
    (_, verb) => `${verb} home`,
    'We “go home” or “come home”, without “to”.',
  ],
  [
    /\b(explain(?:s|ed)?) (me|us|him)\b/gi,
    (_, verb, person) => `${verb} to ${person}`,
    'We explain something “to” someone.',
  ],
  [
    /(?<!\bthe )\b(most|many|some) of (people|students|children|countries)\b(?!')/gi,
    (_, quantifier, noun) => `${quantifier} ${noun}`,
    'Leave out “of” when you speak in general. Use “of the” for a particular group.',
  ],
];

const WORD_CHOICE_RULES: PhraseRule[] = [
  [
    /\b(?:make|makes|made|making)(?= (?:my |your |their |our |his |her |the )?homework[.,])/gi,
    replaceFrom({ make: 'do', makes: 'does', made: 'did', making: 'doing' }),
    'In English we “do” homework.',
  ],
  [
    /(?<=\b(?:will|would|can|could|may|might|don't|never) )loose\b/gi,
    'lose',
    '“Lose” is the verb. “Loose” means “not tight”.',
  ],
  [
    /(?<=\b(?:go to|going to|went to|into|at|after|for) )collage\b/gi,
    'college',
    'You study at a “college”. A “collage” is a kind of picture.',
  ],
  [
    /\btheir(?= (?:is|are|was|were|will be)\b)/gi,
    'there',
    'Write “there is” and “there are”. “Their” means “belonging to them”.',
  ],
  [
    /\byour(?= (?:going to|not|a|an|the)\b(?!-))/gi,
    "you're",
    '“You’re” means “you are”. “Your” means “belonging to you”.',
  ],
  [
    /\baccording to me\b/gi,
    'in my opinion',
    '“According to” is for other people’s views, not your own.',
  ],
];

const WORD_FORM_RULES: PhraseRule[] = [
  [
    /\bmore \w+(?=[.,]| (?:than|to|for|because|when|if)\b)/gi,
    replaceFrom({
      'more easy': 'easier',
      'more happy': 'happier',
      'more big': 'bigger',
      'more cheap': 'cheaper',
      'more fast': 'faster',
      'more hard': 'harder',
      'more high': 'higher',
      'more smart': 'smarter',
      'more strong': 'stronger',
    }),
    'Short adjectives take -er to compare things. “More” is for longer ones.',
  ],
];

const SPELLING_RULES: PhraseRule[] = [
  [/\bnow a ?days\b/gi, 'nowadays', 'Write this as one word.'],
  [
    /(?<=\b(?:I|you|he|she|it|we|they|people|students) )(can|won)t\b(?! to\b)/gi,
    (_, stem) => `${stem}'t`,
    'This short form needs an apostrophe.',
  ],
];

const REGISTER_RULES: PhraseRule[] = [
  [
    /\b(?:gonna|wanna|kinda|cuz|tho|thru)\b/gi,
    replaceFrom({
      gonna: 'going to',
      wanna: 'want to',
      kinda: 'kind of',
      cuz: 'because',
      tho: 'though',
      thru: 'through',
    }),
    'This form belongs in speech and text messages. Use the full form in writing.',
  ],
];

const WORDINESS_RULES: PhraseRule[] = [
  [/\bdue to the fact that\b/gi, 'because', 'One word says the same thing more clearly.'],
  [
    /\bin my opinion,? I (think|believe)\b/gi,
    (_, verb) => `I ${verb}`,
    'Both phrases introduce your opinion, so one is enough.',
  ],
  [/\b(return(?:s|ed)?) back\b/gi, (_, verb) => verb, '“Return” already means “go back”.'],
];

const PUNCTUATION_RULES: PhraseRule[] = [
  [
    /\b([a-z']+) ?,([a-z']+)\b/gi,
    (_, before, after) => `${before}, ${after}`,
    'Put a space after a comma, and none before it.',
  ],
  [
    /\b([a-z']+) ([,.?!])(?= |$)(?! \.)/gi,
    (_, word, mark) => word + mark,
    'Do not put a space before a punctuation mark.',
  ],
  [
    /^(?:in conclusion|in my opinion|first of all|firstly|secondly|thirdly)(?= \w)/gi,
    (phrase) => `${phrase},`,
    'Put a comma after a linking word or phrase that starts a sentence.',
  ],
];

function buildRules(category: CorrectionCategory, rules: PhraseRule[]): PatternRule[] {
  return rules.map(([pattern, fix, explanation]) => ({ pattern, fix, category, explanation }));
}

export const PHRASE_RULES = [
  ...buildRules('prepositions', PREPOSITION_RULES),
  ...buildRules('word-choice', WORD_CHOICE_RULES),
  ...buildRules('word-form', WORD_FORM_RULES),
  ...buildRules('spelling', SPELLING_RULES),
  ...buildRules('register', REGISTER_RULES),
  ...buildRules('wordiness', WORDINESS_RULES),
  ...buildRules('punctuation', PUNCTUATION_RULES),
];
