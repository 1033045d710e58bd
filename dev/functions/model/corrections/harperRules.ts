import type { Diagnosis } from './finding';

interface HarperRuleGroup extends Diagnosis {
  ruleNames: string[];
}

/**
 * The harper.js rules that are usually right on learner essays. Rules that often misfire there are
 * left out, among them OxfordComma, CommaFixes, CompoundNouns, SplitWords and AvoidAndAlso.
 */
export const HARPER_RULE_GROUPS: HarperRuleGroup[] = [
  {
    ruleNames: ['SentenceCapitalization'],
    category: 'capitalisation',
    explanation: 'Start every sentence with a capital letter.',
  },
  {
    ruleNames: ['CapitalizePersonalPronouns'],
    category: 'capitalisation',
    explanation: '“I” is always a capital letter.',
  },
  {
    ruleNames: ['UnitedOrganizations'],
    category: 'capitalisation',
    explanation: 'Names of countries and organisations start with capital letters.',
  },
  {
    ruleNames: ['AnA'],
    category: 'articles',
    explanation:
      'Use “an” before a vowel sound (an idea, an hour) and “a” before other sounds (a job, a university).',
  },
  {
    ruleNames: ['AnAnother'],
    category: 'articles',
    explanation: '“Another” already includes “an”, so it needs no article.',
  },
  {
    ruleNames: ['DiscourseMarkers'],
    category: 'punctuation',
    explanation: 'Put a comma after a linking word or phrase that starts a sentence.',
  },
  {
    ruleNames: ['ItsContraction', 'ItsPossessive'],
    category: 'punctuation',
    explanation: '“It’s” means “it is” or “it has”. “Its” means “belonging to it”.',
  },
  {
    ruleNames: ['ElsePossessive', 'EachOthersPossessive'],
    category: 'punctuation',
    explanation: 'Use an apostrophe and “s” to show who something belongs to.',
  },
  {
    ruleNames: ['ThereToTheir', 'ThereOwn', 'TheirToTheyre'],
    category: 'word-choice',
    explanation:
      '“Their” means “belonging to them”, “they’re” means “they are”, and “there” is for places and “there is”.',
  },
  {
    ruleNames: ['ThenThan'],
    category: 'word-choice',
    explanation: 'Use “than” to compare things. “Then” is about time.',
  },
  {
    ruleNames: ['ToTwoToo'],
    category: 'word-choice',
    explanation: '“Too” means “also” or “more than enough”. Use “to” before a verb or a place.',
  },
  {
    ruleNames: ['DoMistake'],
    category: 'word-choice',
    explanation: 'In English we “make” a mistake. We do not “do” one.',
  },
  {
    ruleNames: ['ThingThink', 'DoesOrDose', 'WaistWaste', 'FeelFell', 'WereWhere', 'HavePassed'],
    category: 'word-choice',
    explanation: 'These two words look or sound alike, but they have different meanings.',
  },
  {
    ruleNames: ['NounVerbConfusion'],
    category: 'word-form',
    explanation:
      'The noun and the verb are spelt differently, as in “an effect” and “to affect”, or “advice” and “to advise”.',
  },
  {
    ruleNames: ['Everyday'],
    category: 'word-form',
    explanation: '“Every day” says how often. “Everyday” is an adjective, as in “everyday life”.',
  },
  {
    ruleNames: ['AdjectiveDoubleDegree'],
    category: 'word-form',
    explanation: 'Use “more” and “most”, or the endings -er and -est, but never both.',
  },
  {
    ruleNames: ['WorseOrWorst'],
    category: 'word-form',
    explanation: '“Worse” compares two things. “The worst” compares one thing with all the others.',
  },
  {
    ruleNames: ['RegularIrregulars', 'Payed'],
    category: 'word-form',
    explanation: 'This word is irregular, so it does not take the usual ending.',
  },
  {
    ruleNames: ['SimplePastToPastParticiple'],
    category: 'tense',
    explanation:
      'After “have” or “be”, use the past participle, as in “have gone” or “was chosen”.',
  },
  {
    ruleNames: ['DidPast'],
    category: 'tense',
    explanation: '“Did” already shows the past, so the next verb stays in its base form.',
  },
  {
    ruleNames: ['ModalOf'],
    category: 'verb-form',
    explanation:
      'Write “have” after “could”, “should” or “would”, even though it sounds like “of”.',
  },
  {
    ruleNames: ['OneOfTheSingular'],
    category: 'plurals',
    explanation: '“One of the” picks one from a group, so the noun is plural.',
  },
  {
    ruleNames: ['SinceDuration'],
    category: 'prepositions',
    explanation: 'Use “for” with a length of time, and “since” with a starting point.',
  },
  {
    ruleNames: ['DespiteOf', 'Discuss'],
    category: 'prepositions',
    explanation: '“Despite” and “discuss” need no preposition after them.',
  },
  {
    ruleNames: ['ByOnesOwn', 'Lots', 'MostOfTheTimes', 'Unless', 'DayAndAge'],
    category: 'word-choice',
    explanation: 'This is a fixed phrase, so its words do not change.',
  },
  {
    ruleNames: ['OpenCompounds', 'EveryTime'],
    category: 'spelling',
    explanation: 'Write this as two words.',
  },
  {
    ruleNames: [
      'DisjointPrefixes',
      'Myself',
      'Yourself',
      'Himself',
      'Herself',
      'Itself',
      'Without',
      'Everybody',
      'Somebody',
      'Someone',
      'Nobody',
      'Furthermore',
    ],
    category: 'spelling',
    explanation: 'Write this as one word.',
  },
  {
    ruleNames: ['WholeEntire'],
    category: 'wordiness',
    explanation: 'These words mean the same, so one of them is enough.',
  },
];
