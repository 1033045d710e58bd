import type { CorrectionCategory } from '../../../../src/domain/correction';
import type { Lesson } from './lesson';

export const LANGUAGE_LESSONS: Record<CorrectionCategory, Lesson> = {
  articles: {
    pattern: /\barticles?\b|\b(?:a|an|the)\W+(?:or|and)\W+(?:a|an|the)\b|\buse\W+(?:a|an|the)\W*$/i,
    introduction: 'An article shows whether your reader knows which thing you mean.',
    points: [
      '**A** or **an** for one thing that is new: *I saw a film.*',
      '**The** when it is known: *The film was long.*',
      '**No article** for things in general: *Films are expensive.*',
    ],
    tip: 'Check the word before each singular noun. It usually needs “a”, “the” or “my”, and “a” becomes “an” before a vowel sound.',
  },
  agreement: {
    pattern:
      /\bagreement\b|subject.verb|third.person|\b(?:is\W+(?:or|and)\W+are|has\W+(?:or|and)\W+have)\b/i,
    introduction: 'A verb must match its subject.',
    points: [
      '**One** person or thing: *She works. It has.*',
      '**More than one**: *They work. People have.*',
      'In a long subject, find the **main noun**: *The colour of the walls is blue.*',
    ],
    tip: 'Find the subject of each verb and ask: is it one, or more than one? Then check that the verb matches.',
  },
  tense: {
    pattern: /\btenses?\b|present (?:perfect|simple)|past (?:simple|perfect)/i,
    introduction: 'Choose the tense from the time that you mean.',
    points: [
      '**Present simple** for facts and opinions: *Cars cause pollution.*',
      '**Past simple** for a finished time: *Prices rose in 2020.*',
      '**Present perfect** for a time up to now: *Prices have risen since 2020.*',
    ],
    tip: 'Underline your verbs. After “did”, use the base form. After “have”, use the past participle.',
  },
  'verb-form': {
    pattern: /verb forms?|\bmodals?\b|\bgerunds?\b|\binfinitives?\b/i,
    introduction: 'The word before a verb decides its form.',
    points: [
      'After **can, should, must** or **will**: *We should go.*',
      'After **want, need** or **decide**: *We want to go.*',
      'After a **preposition**, **enjoy** or **avoid**: *We thought about going.*',
    ],
    tip: 'Look at the word before each verb, and learn the two together: “should go”, “want to go”, “enjoy going”.',
  },
  prepositions: {
    pattern: /\bprepositions?\b|\b(?:in|on|at|since)\W+(?:or|and)\W+(?:in|on|at|for)\b/i,
    introduction: 'Prepositions rarely translate word for word, so learn them in phrases.',
    points: [
      '**Time**: *at six, on Monday, in May, for two years, since 2020*',
      '**After verbs**: *depend on, listen to, focus on*',
      '**After adjectives**: *interested in, good at, responsible for*',
    ],
    tip: 'Write each corrected preposition in a notebook together with its partner word, like “depend on”.',
  },
  plurals: {
    pattern: /\bplurals?\b|countable|\b(?:much|many)\W+(?:or|and)\W+(?:much|many)\b/i,
    introduction: 'First ask whether you can count the noun.',
    points: [
      '**Countable** nouns take -s: *many ideas, two reasons*',
      '**Uncountable** nouns never do: *much information, some advice*',
      'A few are **irregular**: *people, children, women*',
    ],
    tip: 'Check each noun after a number, “many” or “one of the”: it needs a plural. Nouns like “information” never have one.',
  },
  pronouns: {
    pattern: /\bpronouns?\b/i,
    introduction: 'A pronoun must point clearly to one noun.',
    points: [
      'Match the **number**: *Phones are useful, but they are expensive.*',
      'Do not **repeat the subject**: *My town is small*, not *My town it is small*.',
    ],
    tip: 'For each “it”, “they” and “this”, check that your reader can tell what it means.',
  },
  'word-form': {
    pattern: /word forms?|\badverbs?\b|\badjectives?\b|\bcomparatives?\b/i,
    introduction: 'Words come in families, and each form has its own job.',
    points: [
      '**Noun, verb, adjective, adverb**: *success, succeed, successful, successfully*',
      'To **compare**, use -er or “more”, never both: *easier, more useful*',
    ],
    tip: 'Learn the forms of a word together, and check which one your sentence needs.',
  },
  'word-order': {
    pattern: /word order/i,
    introduction: 'English word order is quite fixed.',
    points: [
      '**Subject, verb, object**, then place and time: *I met her in town yesterday.*',
      '**Always** and **often** go before the main verb: *I often walk.*',
    ],
    tip: 'Check that nothing stands between each verb and its object.',
  },
  'sentence-structure': {
    pattern:
      /sentence structure|run.on|\bfragments?\b|(?:long|short|complex)(?:er)? sentences?|\bclauses?\b/i,
    introduction: 'Every sentence needs a subject, a verb and one main idea.',
    points: [
      '**Join** ideas with a linking word: *Although it rained, we walked.*',
      '**Add detail** with who or which: *I have a friend who cycles to work.*',
      'Do not join two sentences with **only a comma**. Use a full stop.',
    ],
    tip: 'Read each sentence alone, and check that every part of it has one subject and one verb.',
  },
  punctuation: {
    pattern: /punctuat|\bcommas?\b|apostrophe|semicolon|full stop|\bits\W+(?:or|and)\W+it/i,
    introduction: 'Punctuation shows your reader where to pause.',
    points: [
      'Put a **comma** after an opening phrase: *However, it is cheap.*',
      'Use a **full stop** or **semicolon** between two complete ideas.',
      'An **apostrophe** shows a missing letter (*it’s* means *it is*) or an owner (*Ana’s book*).',
    ],
    tip: 'Read once just for punctuation. Put a comma after an opening phrase, and a space after each mark, never before it.',
  },
  capitalisation: {
    pattern: /capital letters?|\bcapitals\b|capitali[sz]/i,
    introduction: 'English uses capital letters in three main places.',
    points: [
      'The **first word** of a sentence',
      'The word **I**',
      '**Names**, countries, languages, days and months: *Brazil, English, Monday*',
    ],
    tip: 'Check for a capital letter at the start of every sentence, on every name and on the word “I”.',
  },
  spelling: {
    pattern: /\bspellings?\b/i,
    introduction: 'Most spelling mistakes follow a few patterns.',
    points: [
      '**Double letters**: *necessary, different, beginning*',
      '**Silent letters**: *environment, government, which*',
      '**Ie** or **ei**: *believe, achieve*, but *receive*',
    ],
    tip: 'Keep a list of your own mistakes. Look at each word, cover it, write it and check it.',
  },
  'word-choice': {
    pattern: /word choice|vocabulary|\bsynonyms?\b|(?:better|stronger|new|academic) words/i,
    introduction: 'A precise word is better than a rare one.',
    points: [
      'Replace **general words**: *good* → *effective*, *bad* → *harmful*, *big* → *serious*',
      'Learn words in **pairs**: *make a decision, heavy traffic, reduce pollution*',
      'Take care with words that **sound alike**: *their* and *there*, *than* and *then*',
    ],
    tip: 'Find three general words in your text, and replace each with a more exact one.',
  },
  repetition: {
    pattern: /repetiti|\brepeat/i,
    introduction: 'There are three easy ways to avoid repeating a word.',
    points: [
      'Use a **pronoun**: *cars* → *they*',
      'Use a **similar word**: *cars* → *vehicles*',
      '**Sum up** the idea: *this problem, this change*',
    ],
    tip: 'Find the word that you use most, and change every second use of it.',
  },
  wordiness: {
    pattern: /\bwordy\b|concise|too long|\bshorten\b|\bshorter\b|extra words|too many words/i,
    introduction: 'Cut words that add no meaning.',
    points: [
      '*due to the fact that* → **because**',
      '*in my opinion, I think* → **I think**',
      '*there are many people who believe* → **many people believe**',
    ],
    tip: 'Delete any sentence that only repeats the one before it.',
  },
  register: {
    pattern: /formal|\btone\b|\bregister\b|contractions?|\bstyle\b/i,
    introduction: 'Most exam essays need a formal tone.',
    points: [
      'Write **full forms**: *do not*, not *don’t*',
      'Avoid **spoken words**: *kids* → *children*, *lots of* → *many*',
      '**Soften** big claims: *This may cause…*, not *This always causes…*',
    ],
    tip: 'Imagine that your reader is a teacher you have never met.',
  },
  other: {
    pattern: /\bgramma|proofread|check my (?:work|writing)/i,
    introduction: 'Check your grammar in three quick rounds.',
    points: [
      '**Verbs**: is the tense right, and does the verb match its subject?',
      '**Nouns**: does each one need an article or a plural?',
      '**Sentences**: does each one have a capital letter and a full stop?',
    ],
    tip: 'Read from your last sentence to your first. It helps you to see what you really wrote.',
  },
};
