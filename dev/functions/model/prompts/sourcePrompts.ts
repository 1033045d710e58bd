import upperFirst from 'lodash/upperFirst';

import type { GeneratedPrompt } from '../../../../functions/src/model/modelClient';
import type { Chart, Debate, MessageBrief } from './topicContent';

const ORDINALS = ['First', 'Second', 'Finally'];
const CHART_SUBJECTS = {
  bar: 'The bar chart shows',
  line: 'The line graph shows',
  pie: 'The pie charts show',
  table: 'The table shows',
};

export function buildChartPrompt({ description, ...chart }: Chart): GeneratedPrompt {
  return {
    title: chart.title,
    promptText: `${CHART_SUBJECTS[chart.chartType]} ${description}. Describe the most important features, and compare the figures where it is useful.`,
    sourceMaterial: { kind: 'chart', ...chart },
  };
}

export function buildMessagePrompt(
  { title, situation, recipient, points }: MessageBrief,
  messageType: 'a letter' | 'an email',
): GeneratedPrompt {
  return {
    title,
    promptText: `Read the situation and write ${messageType} to ${recipient}. Cover all three points, in a tone that suits your reader.`,
    sourceMaterial: { kind: 'notes', title: 'The situation', situation, points },
  };
}

export function buildNotesPrompt(debate: Debate): GeneratedPrompt {
  const [first, second] = debate.supportingArguments;
  return {
    title: debate.title,
    promptText: `${debate.question} Write an essay for your teacher. Use all the notes, and give reasons for your opinion.`,
    sourceMaterial: {
      kind: 'notes',
      title: 'Your notes',
      situation: `${debate.background} Your English class has been talking about this.`,
      points: [upperFirst(first.aspect), upperFirst(second.aspect), 'Your own idea'],
    },
  };
}

export function buildDiscussionPrompt(debate: Debate): GeneratedPrompt {
  const [{ claim, evidence, rebuttal }] = debate.supportingArguments;
  return {
    title: debate.title,
    promptText: `Write a post that answers your professor’s question: ${debate.question} Support your opinion, and add an idea that your classmates have not mentioned.`,
    sourceMaterial: {
      kind: 'discussion',
      title: debate.title,
      posts: [
        {
          author: 'Professor Reed',
          text: `${debate.background} Before our next class, I would like to hear your views on one proposal. ${debate.question} Why or why not?`,
        },
        { author: 'Amara', text: `I support the idea, because ${claim}. ${evidence}` },
        { author: 'Kenji', text: `I see Amara’s point, but I disagree. ${rebuttal}` },
      ],
    },
  };
}

export function buildLecturePrompt(debate: Debate): GeneratedPrompt {
  const { title, background, statement, supportingArguments } = debate;
  const readingParagraphs = [
    `${background} Some experts therefore argue that ${statement}. They give three reasons.`,
    ...supportingArguments.map(
      ({ claim, evidence }, index) => `${ORDINALS[index]}, ${claim}. ${evidence}`,
    ),
  ];
  const lectureParagraphs = [
    `You have just read that ${statement}. It sounds attractive, but I’m afraid that none of the three reasons is as strong as it looks.`,
    ...supportingArguments.map(
      ({ claim, rebuttal }, index) =>
        `${ORDINALS[index]}, the reading says that ${claim}. ${rebuttal}`,
    ),
  ];
  return {
    title,
    promptText:
      'Read the passage and listen to the lecture. Summarise the lecturer’s points, and explain how each one challenges the reading. Do not give your own opinion.',
    sourceMaterial: {
      kind: 'readingAndLecture',
      title,
      reading: readingParagraphs.join('\n\n'),
      lecture: lectureParagraphs.join('\n\n'),
    },
  };
}

export function buildPassagePrompt(debate: Debate): GeneratedPrompt {
  const { title, background, statement } = debate;
  const [first, second, third] = debate.supportingArguments;
  const paragraphs = [
    `${background} We have heard this so often that we have stopped asking what it means for us. I did the same for years. Then I looked at the evidence, and I now believe that ${statement}.`,
    `Begin with the simplest point: ${first.claim}. ${first.evidence} Behind that fact are real people: our children, our parents, our neighbours.`,
    `And that is not all, because ${second.claim}. ${second.evidence} How long can we afford to look the other way?`,
    `Of course, there are objections. “${second.rebuttal}” So say the critics, and they deserve a hearing. But nearly every reform that we now take for granted was once called impossible.`,
    `Above all, ${third.claim}. ${third.evidence} We can wait, and explain to the next generation why we did nothing. Or we can act, and give them something to thank us for.`,
  ];
  return {
    title,
    promptText: `Explain how the writer tries to persuade readers that ${statement}. Look at the evidence, the reasoning and the language. Do not say whether you agree.`,
    sourceMaterial: { kind: 'passage', title, text: paragraphs.join('\n\n') },
  };
}
