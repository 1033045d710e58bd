import type { SampleEssay } from './sampleEssay';

const INTRODUCTION =
  'In recent years, many companies have allowed their employees to work from home. Some people think that this change is harmful, but in my opinion the advantages are greater than the disadvantages.';

const BENEFITS =
  'The main benefit is time. A worker who lives far from the office can spend two hours a day in traffic. At home, this time can be used for family, exercise or study. For example, my sister now works from home three days a week, and she has finally finished the design course that she started years ago. Working from home also protects the environment, because there are fewer cars on the road and the air in the city is cleaner.';

const CONCLUSION =
  'In conclusion, working from home saves time and reduces pollution. If companies help their employees to stay in contact with each other, I believe that it is a positive development for workers and for society.';

export const REVISED_ESSAY: SampleEssay = {
  chainId: 'sample-remote-work',
  title: 'Working from home',
  mode: 'ielts_t2',
  promptText:
    'More and more people work from home. Do the advantages of this development outweigh the disadvantages?',
  versions: [
    {
      daysAgo: 19,
      paragraphs: [
        INTRODUCTION,
        'The main benefit is time. A worker who live far from the office can spend two hours a day in traffic. At home, this time can be used for family, exercise or study. Working from home also protects the enviroment, because there are less cars on the road.',
        'On the other hand, there are some problems. Some people is lonely at home, and it is difficult for new employee to learn the job. Also, success depends of a good internet connection. These are big problems for some workers.',
        CONCLUSION,
      ],
      scores: { content: 54, structure: 64, vocabulary: 58, grammar: 54, style: 58 },
      strength: 'Your opinion is clear in both the introduction and the conclusion.',
      weakness: 'You list the disadvantages but do not explain or answer them.',
      suggestion: 'Support each main idea with an example from your own experience.',
      mistakes: [
        [
          'agreement',
          'worker who [live] far',
          'lives',
          '“A worker” is singular, so the verb ends in “-s”.',
        ],
        ['spelling', 'the [enviroment],', 'environment', 'There is an “n” before “-ment”.'],
        [
          'word-choice',
          'are [less cars] on',
          'fewer cars',
          'Use “fewer” with things that you can count.',
        ],
        [
          'agreement',
          'Some [people is] lonely',
          'people are',
          '“People” is plural, so it takes “are”.',
        ],
        [
          'articles',
          'for [new employee] to',
          'a new employee',
          'A singular countable noun needs an article.',
        ],
        ['prepositions', 'success [depends of] a', 'depends on', '“Depend” is followed by “on”.'],
      ],
    },
    {
      daysAgo: 12,
      paragraphs: [
        INTRODUCTION,
        BENEFITS,
        'On the other hand, there are some problems. Some people are lonely at home, and it is difficult for a new employee to learn the job without colleagues nearby. In addition, success depends of a good internet connection and a quiet room, which not everyone have. However, companies can solve these big problems. For instance, they can ask each team to meet in office once a week, and they can pay for the equipment that their employees need. A manager can also call new workers every morning to discuss about their progress and to answer any questions before they become serious difficulties.',
        CONCLUSION,
      ],
      scores: { content: 68, structure: 70, vocabulary: 65, grammar: 58, style: 64 },
      strength: 'The example of your sister makes your first argument convincing.',
      weakness: 'The third paragraph mixes problems and solutions, and has most of your mistakes.',
      suggestion: 'Give the solutions a paragraph of their own.',
      mistakes: [
        ['prepositions', 'success [depends of] a', 'depends on', '“Depend” is followed by “on”.'],
        ['agreement', 'not [everyone have]', 'everyone has', '“Everyone” takes a singular verb.'],
        [
          'register',
          'these [big problems]',
          'difficulties',
          '“Big problems” is too informal for an essay.',
        ],
        [
          'articles',
          'meet [in office] once',
          'in the office',
          'Use “the” for a place that the reader already knows.',
        ],
        ['prepositions', 'to [discuss about] their', 'discuss', '“Discuss” needs no preposition.'],
      ],
    },
    {
      daysAgo: 1,
      paragraphs: [
        INTRODUCTION,
        BENEFITS,
        'Admittedly, remote work has drawbacks. Some people feel isolated at home, and it is difficult for a new employee to learn the job without colleagues nearby. In addition, success depends on a reliable internet connection and a quiet room, which not everyone has.',
        'However, each of these difficulties have a practical solution. Companies can ask every team to meet in the office once a week, and they can pay for the equipments that their employees need. A manager can also call new workers every morning to discuss their progress. These measures cost far less than renting large building in the city centre.',
        CONCLUSION,
      ],
      scores: { content: 74, structure: 76, vocabulary: 70, grammar: 64, style: 71 },
      strength:
        'You admit the drawbacks and then answer each one, which makes your position strong.',
      weakness: 'Agreement and articles still slip in longer sentences.',
      suggestion: 'In a long sentence, find the subject before you choose the verb.',
      mistakes: [
        [
          'agreement',
          'these difficulties [have] a',
          'has',
          'The subject is “each”, which is singular.',
        ],
        [
          'plurals',
          'the [equipments] that',
          'equipment',
          '“Equipment” is uncountable and has no plural.',
        ],
        [
          'articles',
          'renting [large building] in',
          'a large building',
          'A singular countable noun needs an article.',
        ],
      ],
    },
  ],
};
