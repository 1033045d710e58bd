import type { TaskContent } from '../../domain/practice/task';
import { ELECTRICITY_LINE_CHART } from './charts';
import { REPAIR_PASSAGE } from './passages';

export const EXPERT_TASKS: TaskContent[] = [
  {
    id: 'task-25',
    title: 'Trends and forecasts',
    mode: 'ielts_t1',
    prompt:
      'The graph shows the electricity that one country generated from four sources between 1990 and 2020, with forecasts to 2050. Report the main features and compare the sources.',
    sourceMaterial: ELECTRICITY_LINE_CHART,
    tips: [
      'There are 28 figures. Select about ten, and group fossil fuels against renewables.',
      'Keep fact and forecast apart: “peaked in 2000”, but “is projected to reach”.',
      'Use the past perfect for milestones: “By 2020, gas had overtaken coal.”',
      'Put two trends in one sentence with “whereas” or “before falling”.',
    ],
    minWords: 170,
    maxWords: 220,
    minutes: 20,
  },
  {
    id: 'task-26',
    title: 'Tackling loneliness',
    mode: 'cambridge',
    prompt:
      'Write a C1 Advanced essay about two of the measures in your notes. Explain which of the two would do more to reduce loneliness, and justify your choice. Use your own words.',
    sourceMaterial: {
      kind: 'notes',
      title: 'How can towns reduce loneliness?',
      situation:
        'You attended a public debate. One speaker said, “People need somewhere to go that costs nothing.” Another replied, “The loneliest people never come to anything.” You noted three measures:',
      points: [
        'Shared public spaces',
        'Volunteering schemes',
        'Housing that mixes young and old people',
      ],
    },
    tips: [
      'Discuss exactly two measures. A third costs words and earns nothing.',
      'Judge both by the same test, such as whom they reach or how long the effect lasts.',
      'You may use the speakers’ ideas, but rephrase them.',
      'Use one emphatic structure where it counts: “What isolated people lack is…”.',
    ],
    minWords: 220,
    maxWords: 260,
    minutes: 45,
  },
  {
    id: 'task-27',
    title: 'When software decides',
    mode: 'pte',
    prompt:
      'Software increasingly decides who is offered a job, a loan or medical treatment. When such a decision causes harm, who should be responsible: the developer, the organisation that uses it or the government? Justify your view.',
    tips: [
      'Rank the three parties. “Everyone is responsible” avoids the question.',
      'State your principle first. Does responsibility follow knowledge, control or profit?',
      'Carry one example through the whole essay to save words.',
      'Use precise phrases: “hold accountable”, “independent oversight”, “right of appeal”.',
    ],
    minWords: 240,
    maxWords: 300,
    minutes: 20,
  },
  {
    id: 'task-28',
    title: 'Measuring progress',
    mode: 'ielts_t2',
    prompt:
      'Governments usually judge a country’s progress by the growth of its economy. Why has this measure become so dominant? What, if anything, should replace it? Support your answer with reasons and examples.',
    tips: [
      'There are two questions. Give them equal depth.',
      'Let your first answer set up your second: a replacement must keep what makes growth useful.',
      'Anchor each abstract idea, such as well-being, in something that can be counted.',
      'Cut memorised phrases. At this level, precision earns more than decoration.',
    ],
    minWords: 280,
    maxWords: 350,
    minutes: 40,
  },
  {
    id: 'task-29',
    title: 'Experts and outsiders',
    mode: 'gre',
    prompt:
      '“The more a person knows about a field, the less able that person is to change it.”\n\nDiscuss how far you agree with this claim. Consider the circumstances in which it might and might not hold, and explain how they shape your position.',
    tips: [
      'Separate the kinds of change. Refining a field is not the same as overturning it.',
      'Build your thesis on a condition: “The claim holds when…, but fails when…”.',
      'Draw your examples from at least two fields, such as science and the arts.',
      'Question the cause. Is the obstacle knowledge itself, or a reputation to protect?',
    ],
    minWords: 450,
    maxWords: 600,
    minutes: 30,
  },
  {
    id: 'task-30',
    title: 'The time you were wrong',
    mode: 'college',
    prompt:
      'Write about something that you were once sure of and no longer believe. What unsettled you, what did it cost you to change your mind, and how do you think differently now?',
    tips: [
      'Make the old belief sound reasonable, or the change will mean nothing.',
      'Slow down at the turning point. Give it a scene, with real words and details.',
      'Prove the change with something that you did afterwards.',
      'Avoid the tidy moral. A question that you still carry can be a stronger ending.',
    ],
    minWords: 500,
    maxWords: 650,
    minutes: 60,
  },
  {
    id: 'task-31',
    title: 'Inside an argument',
    mode: 'sat',
    prompt:
      'Read the passage. Write an essay that analyses how the writer builds the case that products should be made to be repaired. Focus on the choices that matter most. Do not say whether you agree.',
    sourceMaterial: REPAIR_PASSAGE,
    tips: [
      'Trace how the stakes rise from one kettle to the meaning of ownership.',
      'Organise by strategy, not paragraph by paragraph, or you will slip into summary.',
      'Analyse tone. Where is the writer ironic, and where does the irony stop?',
      'Show how two techniques work together, such as a figure followed by an image.',
      'Weave short quotations into your own sentences.',
    ],
    minWords: 550,
    maxWords: 750,
    minutes: 50,
  },
  {
    id: 'task-32',
    title: 'A duty to the future',
    mode: 'academic',
    prompt:
      '“The interests of people who will live a century from now should count as much as our own.” Critically evaluate this claim with reference to one area of public policy, such as energy, public debt or scientific research.',
    tips: [
      'Set your scope early: name the policy area and say what “count as much” would mean in practice.',
      'Separate the moral question from the practical one of what we can predict.',
      'Give the strongest objection a full paragraph, and let it refine your thesis.',
      'Read only the first sentence of each paragraph. Together they should make your argument.',
      'Conclude with what follows for policy, not with a summary.',
    ],
    minWords: 600,
    maxWords: 850,
    minutes: 60,
  },
];
