import type { TaskContent } from '../../domain/practice/task';
import { COMMUTING_BAR_CHART, LIBRARY_LINE_CHART } from './charts';
import { GREEN_ROOFS_LECTURE } from './lectures';

export const INTERMEDIATE_TASKS: TaskContent[] = [
  {
    id: 'task-9',
    title: 'A polite complaint',
    mode: 'toefl_email',
    prompt: 'Read the situation, then write an email to Mr Varga. Use complete sentences.',
    sourceMaterial: {
      kind: 'notes',
      title: 'The heating is still broken',
      situation:
        'The heating in your student flat stopped working ten days ago. You told the building manager, Mr Varga, but nobody has come. Your exams start next week. In your email:',
      points: [
        'Remind him of the problem and when you reported it.',
        'Describe how it is affecting you.',
        'Say what you would like him to do, and by when.',
      ],
    },
    tips: [
      'State your purpose at once: “I am writing about…”.',
      'Use the present perfect for a problem that continues: “It has been broken for ten days.”',
      'Be firm but calm. Facts and dates work better than angry words.',
      'Make one clear request: “I would be grateful if you could… by Friday.”',
    ],
    minWords: 100,
    maxWords: 150,
    minutes: 7,
  },
  {
    id: 'task-10',
    title: 'Working from home',
    mode: 'ielts_t2',
    prompt:
      'More and more people now work from home for most of the week. Are the benefits of this change greater than the drawbacks? Support your answer with reasons and examples.',
    tips: [
      'The question asks which side is stronger. Say so in your introduction.',
      'Write one paragraph for each side, and show why one side matters more.',
      'Think beyond the worker: families, employers and city centres are affected too.',
      'Develop each point in three steps: idea, reason, example.',
    ],
    minWords: 250,
    maxWords: 300,
    minutes: 40,
  },
  {
    id: 'task-11',
    title: 'Describe a bar chart',
    mode: 'ielts_t1',
    prompt:
      'The chart shows how people in one city travelled to work in 2005 and 2025. Report the main trends and compare them.',
    sourceMaterial: COMMUTING_BAR_CHART,
    tips: [
      'Open by saying what the chart shows, in your own words.',
      'Give an overview of the two biggest changes.',
      'Back each point with a figure.',
      'Check your prepositions: “fell from 55% to 36%”, “rose by 17 percentage points”.',
    ],
    minWords: 150,
    maxWords: 200,
    minutes: 20,
  },
  {
    id: 'task-12',
    title: 'Reading and lecture',
    mode: 'toefl_int',
    prompt:
      'Read the passage about green roofs, then listen to the lecture. Summarise the lecturer’s points and explain how each one challenges the passage.',
    sourceMaterial: GREEN_ROOFS_LECTURE,
    tips: [
      'Note the three claims in the passage before you listen. The lecturer answers them in order.',
      'Write one paragraph for each claim and its answer.',
      'Give more space to the lecture than to the passage.',
      'Report, and do not add your view: “The author claims…, but the lecturer points out…”.',
    ],
    minWords: 150,
    maxWords: 225,
    minutes: 20,
  },
  {
    id: 'task-13',
    title: 'A review for a magazine',
    mode: 'cambridge',
    prompt:
      'You see this notice in a magazine for students. Write your review, and answer all three questions.',
    sourceMaterial: {
      kind: 'notes',
      title: 'Reviews wanted: better than I expected',
      situation:
        'Has a film, book or game ever surprised you? Send us a review. We will print the best ones next month.',
      points: [
        'What is it about?',
        'Why was it better than you expected?',
        'Who would you recommend it to?',
      ],
    },
    tips: [
      'A review is livelier than an essay. Give it a title, and try opening with a question.',
      'Tell the story in two sentences, and keep the ending secret.',
      'Replace “good” and “nice” with exact words: “gripping”, “moving”, “original”.',
      'End with a clear recommendation.',
    ],
    minWords: 140,
    maxWords: 190,
    minutes: 40,
  },
  {
    id: 'task-14',
    title: 'Describe a line graph',
    mode: 'ielts_t1',
    prompt:
      'The graph shows how many printed books, e-books and audiobooks were borrowed from one town’s libraries between 2000 and 2025. Report the main trends and compare them.',
    sourceMaterial: LIBRARY_LINE_CHART,
    tips: [
      'In your overview, say which lines rose and which fell.',
      'Describe the start, the end and the turning points, not every year.',
      'Mention where two lines cross. “Overtook” is a useful verb.',
      'Vary your grammar: “rose sharply”, then “there was a steady decline”.',
    ],
    minWords: 150,
    maxWords: 200,
    minutes: 20,
  },
  {
    id: 'task-15',
    title: 'Lessons about money',
    mode: 'pte',
    prompt:
      'Some people believe that every school should teach students how to manage money, even if this leaves less time for other subjects. How far do you agree? Support your view with reasons and examples.',
    tips: [
      'Stay between 200 and 300 words. The exam gives marks for length.',
      'Deal with the second half of the statement: is it worth less time for other subjects?',
      'Use the words of the topic: “budget”, “debt”, “interest”, “savings”.',
      'Plan for two minutes, write for fifteen and check for three.',
    ],
    minWords: 200,
    maxWords: 300,
    minutes: 20,
  },
  {
    id: 'task-16',
    title: 'An object with a story',
    mode: 'college',
    prompt:
      'Choose an ordinary object that matters to you. Tell its story, and show what it reveals about the person you are becoming.',
    tips: [
      'Open inside a moment, with the object in your hands.',
      'Small is fine. A bus ticket can say more than a trophy.',
      'Keep the last third for reflection. The real subject is you.',
      'Read it aloud, and change any sentence that you would never say.',
    ],
    minWords: 250,
    maxWords: 400,
    minutes: 40,
  },
];
