import type { TaskContent } from '../../domain/practice/task';
import { SPENDING_PIE_CHARTS } from './charts';
import { TOURISM_DISCUSSION } from './discussions';
import { ABANDONED_CITY_LECTURE } from './lectures';
import { BENCHES_PASSAGE } from './passages';

export const ADVANCED_TASKS: TaskContent[] = [
  {
    id: 'task-17',
    title: 'Too many tourists?',
    mode: 'toefl_discussion',
    prompt:
      'Your economics class is discussing tourism. Write a post that answers the professor’s question. Take a position, support it and move the discussion forward.',
    sourceMaterial: TOURISM_DISCUSSION,
    tips: [
      'Answer the classmate you disagree with, not only the one you agree with.',
      'Concede, then counter: “While Tomas is right that…, he overlooks…”.',
      'Bring a new angle, such as fairness, housing or the seasons.',
      'One fully developed example is worth more than three quick ones.',
    ],
    minWords: 120,
    maxWords: 180,
    minutes: 10,
  },
  {
    id: 'task-18',
    title: 'Compare two pie charts',
    mode: 'ielts_t1',
    prompt:
      'The charts show how the average household in one country divided its spending in 1985 and 2025. Report the main features and compare the two years.',
    sourceMaterial: SPENDING_PIE_CHARTS,
    tips: [
      'Group by change, not by chart: shares that grew, then shares that shrank or held steady.',
      'These are proportions. You cannot say that people spent less money on food.',
      'Turn some figures into words: “a third”, “doubled”, “just under half”.',
      'Put the change in the largest category in your overview.',
    ],
    minWords: 150,
    maxWords: 200,
    minutes: 20,
  },
  {
    id: 'task-19',
    title: 'The value of boredom',
    mode: 'duolingo',
    prompt:
      'Phones mean that people rarely have to be bored. Has something valuable been lost? Explain your view with specific examples.',
    tips: [
      'Skip the general introduction. Make your first sentence your answer.',
      'Name what was lost or gained: patience, imagination, conversation.',
      'Show range with one conditional: “If I had had a phone as a child…”.',
      'Close with one sentence that draws a conclusion.',
    ],
    minWords: 110,
    maxWords: 160,
    minutes: 5,
  },
  {
    id: 'task-20',
    title: 'Specialist or all-rounder?',
    mode: 'toefl_ind',
    prompt:
      '“It is better to be excellent at one thing than to be fairly good at many.” Do you agree or disagree? Support your position with specific reasons and examples.',
    tips: [
      'End your introduction with a thesis that previews your two reasons.',
      'Say what “better” means to you: more useful, more secure or more satisfying.',
      'Give each reason a detailed example, with people, places and results.',
      'Admit one case in which the other choice wins, and explain why your view still holds.',
    ],
    minWords: 300,
    maxWords: 400,
    minutes: 30,
  },
  {
    id: 'task-21',
    title: 'Old buildings, new homes',
    mode: 'ielts_t2',
    prompt:
      'Some people think that cities should protect their old buildings at any cost. Others believe that these buildings should make way for much-needed housing. Discuss both views and say what you think.',
    tips: [
      'There are three jobs here: the first view, the second view and your own.',
      'Present each view as its supporters would, before you judge it.',
      'Respond to “at any cost”. Extreme wording invites a qualified answer.',
      'Link with reference words such as “this approach” and “such districts”, not only “firstly” and “moreover”.',
    ],
    minWords: 260,
    maxWords: 330,
    minutes: 40,
  },
  {
    id: 'task-22',
    title: 'The abandoned city',
    mode: 'toefl_int',
    prompt:
      'Read the passage about the city of Keshara, then listen to the lecture. Summarise the lecturer’s evidence and explain how it weakens each theory in the passage.',
    sourceMaterial: ABANDONED_CITY_LECTURE,
    tips: [
      'The lecturer gives two pieces of evidence against each theory. Try to note all six.',
      'Explain why each detail matters. A date alone proves nothing.',
      'Vary your reporting verbs: “attributes”, “disputes”, “counters”.',
      'Try it once without the transcript, as in the exam.',
    ],
    minWords: 180,
    maxWords: 225,
    minutes: 20,
  },
  {
    id: 'task-23',
    title: 'Why languages disappear',
    mode: 'academic',
    prompt:
      'Many of the world’s languages are no longer being learned by children. Analyse the main causes of language loss, and evaluate one measure that could slow it.',
    tips: [
      'Define “language loss” in your introduction, then state your thesis.',
      'Sort the causes into kinds, such as economic, political and cultural, and show how they connect.',
      'To evaluate a measure, give its limits as well as its strengths.',
      'Match your claims to your evidence with “tends to”, “may” and “in many cases”.',
      'Never invent a study or a statistic. A reasoned example is enough.',
    ],
    minWords: 350,
    maxWords: 500,
    minutes: 45,
  },
  {
    id: 'task-24',
    title: 'How a writer persuades',
    mode: 'sat',
    prompt:
      'Read the passage. Write an essay that explains how the writer persuades readers that towns need more public benches. Consider evidence, reasoning and style. Do not say whether you agree.',
    sourceMaterial: BENCHES_PASSAGE,
    tips: [
      'State the writer’s claim and three techniques in your introduction.',
      'For each technique, quote a few words and then explain their effect on the reader.',
      'Look at how the writer treats the opposing view.',
      'Ask why the last paragraph returns to the neighbour.',
    ],
    minWords: 400,
    maxWords: 600,
    minutes: 50,
  },
];
