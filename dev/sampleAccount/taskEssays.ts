import { findTask } from '../../src/content/tasks';
import type { SampleEssay, SampleQuestion } from './sampleEssay';

function getTaskQuestion(taskId: string): SampleQuestion {
  const task = findTask(taskId);
  if (!task) throw new Error(`no bundled task has taskId ${taskId}`);
  const { title, mode, prompt, sourceMaterial } = task;
  return { taskId, title, mode, promptText: prompt, sourceMaterial };
}

export const TASK_ESSAYS: SampleEssay[] = [
  {
    ...getTaskQuestion('task-1'),
    chainId: 'sample-village',
    versions: [
      {
        daysAgo: 34,
        paragraphs: [
          'The place I love is small village near the sea, where my grandmother lives. I go there every summer with my family. The people is very friendly and the beach is beautifull.',
          'In the morning I help my grandmother in her garden, and in the afternoon I swim with my freinds. In the evening we cook fish and listen music outside.',
          'This place is special because it is quiet. In the city my life is busy, but in the village I have time for my family. I always feel happy there.',
        ],
        scores: { content: 58, structure: 56, vocabulary: 48, grammar: 46, style: 52 },
        strength: 'You answer all three parts of the question, with one paragraph for each.',
        weakness: 'Small words such as “a” and “to” are sometimes missing.',
        suggestion: 'Add one thing that you can see, hear or smell in the village.',
        mistakes: [
          [
            'articles',
            'is [small village] near',
            'a small village',
            'A singular countable noun needs an article.',
          ],
          [
            'agreement',
            'The [people is] very',
            'people are',
            '“People” is plural, so it takes “are”.',
          ],
          ['spelling', 'is [beautifull]', 'beautiful', 'The ending “-ful” has only one “l”.'],
          ['spelling', 'my [freinds]', 'friends', 'In “friend”, “i” comes before “e”.'],
          ['prepositions', 'and [listen music]', 'listen to music', 'We listen to something.'],
        ],
      },
    ],
  },
  {
    ...getTaskQuestion('task-2'),
    chainId: 'sample-letter',
    versions: [
      {
        daysAgo: 31,
        paragraphs: [
          'I will always remember the day when my university letter arrived. I was waiting for two months, and I thought I would never recieve it. That morning my brother run into the kitchen with white envelope.',
          'I was too nervous to open it, so my mother read it for me. When she started to cry, I thought the news were bad. Then she smiled and said that I had a place.',
          'In the evening my family and my freinds came to our house for dinner. I felt proud because I had worked hard for many years.',
        ],
        scores: { content: 64, structure: 60, vocabulary: 52, grammar: 46, style: 57 },
        strength: 'The moment when your mother cries makes the reader want to know more.',
        weakness: 'Some verbs are not in the right past tense.',
        suggestion: 'Read your story once more, and check only the verbs.',
        mistakes: [
          [
            'tense',
            'I [was waiting] for two months',
            'had been waiting',
            'The waiting came before that day, so use the past perfect.',
          ],
          ['spelling', 'never [recieve] it', 'receive', 'After “c”, write “ei”.'],
          [
            'tense',
            'my brother [run] into',
            'ran',
            'The story is in the past. The past of “run” is “ran”.',
          ],
          [
            'articles',
            'with [white envelope]',
            'a white envelope',
            'Use “a” the first time you mention one thing.',
          ],
          [
            'agreement',
            'the [news were] bad',
            'news was',
            '“News” is uncountable, so it takes a singular verb.',
          ],
          ['spelling', 'my [freinds]', 'friends', 'In “friend”, “i” comes before “e”.'],
        ],
      },
    ],
  },
  {
    ...getTaskQuestion('task-3'),
    chainId: 'sample-email',
    versions: [
      {
        daysAgo: 27,
        paragraphs: [
          'Dear Ms Hale,',
          'I am sorry that I missed your english class yesterday. I had high temperature, and the doctor told me to stay at home.',
          'My classmate said me that you explained a new project. Could you send me the informations about it? I would like to know the topic and how long the project should be. I hope to recieve your answer before the weekend, because I want to start the work early.',
          'If you have time, I could meet you on Thursday after class.',
          'Best wishes,\nYour student',
        ],
        scores: { content: 62, structure: 58, vocabulary: 47, grammar: 44, style: 55 },
        strength: 'You cover all three points, and your request is polite.',
        weakness: 'A few common words, such as “say” and “information”, are used wrongly.',
        suggestion: 'Suggest an exact time, so that your teacher can simply answer “yes”.',
        mistakes: [
          [
            'capitalisation',
            'your [english] class',
            'English',
            'The name of a language starts with a capital letter.',
          ],
          [
            'articles',
            'had [high temperature]',
            'a high temperature',
            'When you are ill, you have “a temperature”.',
          ],
          [
            'word-choice',
            'classmate [said me] that',
            'told me',
            'We tell a person something, but we say something.',
          ],
          [
            'plurals',
            'the [informations] about',
            'information',
            '“Information” is uncountable and has no plural.',
          ],
          ['spelling', 'to [recieve] your', 'receive', 'After “c”, write “ei”.'],
        ],
      },
    ],
  },
  {
    ...getTaskQuestion('task-4'),
    chainId: 'sample-skill',
    versions: [
      {
        daysAgo: 23,
        paragraphs: [
          'One skill that I would like to learn is public speaking. At university I often have to present my work, and I feel nervous when many students is looking at me. I forget my ideas and I do mistakes, even when I know the subject well.',
          'This skill would change my life in two ways. First, I want to be engineer, and engineers must explain their projects to other people. Second, it would give me more confidence in job interviews. For this reason, I am planning join a speaking club next month. I believe that practice is the best way to improve.',
        ],
        scores: { content: 66, structure: 67, vocabulary: 57, grammar: 50, style: 60 },
        strength: '“First” and “Second” make your two reasons easy to follow.',
        weakness: 'Some verbs have the wrong form or do not agree with their subject.',
        suggestion: 'Learn verbs with the words that follow them: “plan to”, “make a mistake”.',
        mistakes: [
          [
            'agreement',
            'many [students is] looking',
            'students are',
            '“Students” is plural, so it takes “are”.',
          ],
          ['word-choice', 'I [do mistakes]', 'make mistakes', 'In English we make a mistake.'],
          [
            'articles',
            'to [be engineer],',
            'be an engineer',
            'Use “a” or “an” before the name of a job.',
          ],
          [
            'verb-form',
            'am [planning join] a',
            'planning to join',
            '“Plan” is followed by “to” and a verb.',
          ],
        ],
      },
    ],
  },
];
