import type { Lesson } from './lesson';

export const LINKING_LESSON: Lesson = {
  pattern: /\blink(?:ing|ers?)?\b|\bconnect|transition|cohesi|\bflow\b|\bhowever\b/i,
  introduction: 'Choose a linking word for the job that it does.',
  points: [
    '**Adding**: *in addition, furthermore*',
    '**Contrasting**: *however, although, whereas*',
    '**Giving a result**: *as a result, therefore*',
    '**Giving an example**: *for instance, such as*',
    '**Ending**: *overall, in conclusion*',
  ],
  tip: 'Use one or two in each paragraph. One in every sentence sounds unnatural.',
};

export const PERSONAL_STATEMENT_LESSON: Lesson = {
  pattern: /personal statement|college (?:essay|application)|\bmy (?:voice|story)\b|\breflect/i,
  introduction: 'A personal statement shows how you think.',
  points: [
    'Choose **one small moment**, not your whole life.',
    'Give **details** that only you could know.',
    'Use at least a third of it to say **what changed** in you.',
  ],
  tip: 'Tell the story aloud to a friend, then write it the way you said it.',
};

export const INTRODUCTION_LESSON: Lesson = {
  pattern: /\bintro(?:duction)?s?\b|\bopening\b|\bhook\b|\b(?:start|begin) (?:an?|my|the) /i,
  introduction: 'An introduction needs only two or three sentences.',
  points: [
    '**Present the topic** in your own words.',
    '**Give your answer** to the question.',
    '**Name your main reasons**, without details.',
  ],
  tip: 'Plan your main points first. The introduction is easy when you know what comes next.',
};

export const CONCLUSION_LESSON: Lesson = {
  pattern: /\bconclu|\bending\b|\b(?:end|finish) (?:an?|my|the) /i,
  introduction: 'A conclusion reminds the reader of your answer.',
  points: [
    '**Signal** it: *In conclusion, …*',
    '**Repeat your view** and main reasons in new words.',
    'Add **no new ideas**. A short look at the future is fine.',
  ],
  tip: 'Read your introduction and conclusion together. They should agree, in different words.',
};

export const LENGTH_LESSON: Lesson = {
  pattern: /how many words|word (?:count|limit)|how long should/i,
  introduction: 'Each exam has its own length, and the Editor shows it as you write.',
  points: [
    '**Always reach the minimum.** A short answer loses marks.',
    '**About 10% more** is enough. Extra words often bring extra mistakes.',
  ],
  tip: 'If you are short of words, add an example. Do not repeat an idea.',
};

export const MARKING_LESSON: Lesson = {
  pattern: /\b(?:improve|band|scores?|tips?|ielts|toefl|exam)\b/i,
  introduction: 'Examiners look for four things.',
  points: [
    '**Content**: answer every part of the question, with reasons and examples.',
    '**Structure**: give each paragraph one clear idea.',
    '**Vocabulary**: choose exact words and spell them correctly.',
    '**Grammar**: mix simple and complex sentences, with few mistakes.',
  ],
  tip: 'Analyse an essay, find your lowest score, and revise for that one skill.',
};

/** The first lesson that matches answers, so specific ones come before general ones. */
export const WRITING_LESSONS: Lesson[] = [
  LINKING_LESSON,
  {
    pattern: /\bthesis\b|(?:give|state|express) (?:my|an|your) opinion/i,
    introduction: 'A thesis is your answer to the question, in one sentence.',
    points: [
      '**Take a side.** Do not only say that there are two views.',
      '**Add your reasons**: *I believe that… because… and…*',
      '**Put it** at the end of your introduction.',
    ],
    tip: 'Show the sentence to a friend. Can they guess what the question was?',
  },
  INTRODUCTION_LESSON,
  CONCLUSION_LESSON,
  LENGTH_LESSON,
  {
    pattern: /counter.?argument|other side|both (?:sides|views)|opposing/i,
    introduction: 'Answering the other side makes your own view stronger.',
    points: [
      '**State it fairly**: *Some people argue that…*',
      '**Accept what is true**: *It is true that…*',
      '**Reply**: *However, …*',
    ],
    tip: 'Choose the strongest objection, and answer it just before your conclusion.',
  },
  {
    pattern: /paraphras|own words/i,
    introduction: 'To paraphrase, keep the meaning and change the words.',
    points: [
      'Use a **similar word**: *rise* → *increase*',
      'Change the **word form**: *prices rose* → *a rise in prices*',
      'Change the **order**: *Cars cause pollution* → *Pollution comes from cars*',
    ],
    tip: 'Read the sentence, cover it, and write the idea from memory.',
  },
  {
    pattern: /\bcharts?\b|\bgraphs?\b|\boverview\b|\btrends?\b|task 1/i,
    introduction: 'Describe a chart in four short paragraphs.',
    points: [
      '**Introduction**: what the chart shows, in your own words',
      '**Overview**: the two biggest trends, without numbers',
      '**Two paragraphs of detail**: figures and comparisons, such as *rose sharply to* or *twice as high as*',
    ],
    tip: 'Circle the highest figure, the lowest figure and the biggest change. Give no opinions.',
  },
  {
    pattern: /\be-?mails?\b|\b(?:a|my|the|formal|informal) letter\b/i,
    introduction: 'A good email or letter is easy to act on.',
    points: [
      '**Greet** the reader and say why you are writing.',
      'Give **each point** its own short paragraph.',
      '**Ask politely**: *Could you…?*',
      '**Close** with *Kind regards*, or *Best wishes* for a friend.',
    ],
    tip: 'Tick off each point in the task before you finish.',
  },
  PERSONAL_STATEMENT_LESSON,
  {
    pattern: /\bpassive\b/i,
    introduction: 'The passive is **be** and a past participle.',
    points: ['**Active**: *The city built a bridge.*', '**Passive**: *A bridge was built.*'],
    tip: 'Use the passive only when it does not matter who did the action.',
  },
  {
    pattern: /\bconditionals?\b|\bif.(?:sentence|clause)/i,
    introduction: 'Conditionals help you to discuss results.',
    points: [
      '**Likely**: *If fares fall, more people will travel.*',
      '**Imagined**: *If fares fell, more people would travel.*',
      '**Past**: *If fares had fallen, more people would have travelled.*',
    ],
    tip: 'Check that “will” and “would” are not in the part that starts with “if”.',
  },
  {
    pattern:
      /\b(?:manage|enough|out of|save)(?: my| the)? time\b|time (?:limit|management)|\btim(?:ed|ing)\b|\bfaster\b/i,
    introduction: 'Divide your exam time into three parts.',
    points: [
      '**Plan** for about a tenth of it.',
      '**Write** without stopping to hunt for perfect words.',
      '**Check** for the last tenth.',
    ],
    tip: 'Practise with a timer until you know how much you can write in the time.',
  },
  {
    pattern:
      /\bideas?\b|\bexamples?\b|\bevidence\b|\bdevelop|\bargument|brainstorm|\blonger\b|too short|\bcontent\b/i,
    introduction:
      'Two ideas that you explain well are better than five that you only name. For each one, ask:',
    points: [
      '**Why** is it true?',
      '**Who** does it affect, and how?',
      '**What example** have I seen or read about?',
    ],
    tip: 'Answer each question in one sentence, and you have a full paragraph.',
  },
  {
    pattern: /\bparagraphs?\b|topic sentence/i,
    introduction: 'Give each paragraph one idea, in four steps.',
    points: [
      '**Point**: say the idea in your first sentence.',
      '**Reason**: explain why it is true.',
      '**Example**: make it real.',
      '**Link**: show how it answers the question.',
    ],
    tip: 'Read only the first sentence of each paragraph. Together they should tell your whole argument.',
  },
  {
    pattern:
      /(?<!sentence )\bstructure\b|organi[sz]e|\bplan(?:ning)?\b|\boutline\b|(?:good|better|strong|write an) essay|task 2/i,
    introduction: 'Four paragraphs are enough for most exam essays.',
    points: [
      '**Introduction**: the topic and your answer',
      '**First reason**, with an example',
      '**Second reason**, or the other side and your reply',
      '**Conclusion**: your answer again, in new words',
    ],
    tip: 'Before you write, note one line for each paragraph.',
  },
];
