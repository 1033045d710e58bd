import type { TaskContent } from '../../domain/practice/task';
import { SPORTS_CENTRE_TABLE } from './charts';
import { STUDY_GROUPS_DISCUSSION } from './discussions';

export const BEGINNER_TASKS: TaskContent[] = [
  {
    id: 'task-1',
    title: 'A place you love',
    mode: 'general',
    prompt:
      'Describe a place that you love. Say where it is, what you do there and why it is special to you.',
    tips: [
      'Name the place in your first sentence.',
      'Help the reader to imagine it. What can you see, hear or smell there?',
      'Use the present simple for habits: “I go there every Sunday.”',
      'End with your reason: “I love it because…”',
    ],
    minWords: 80,
    maxWords: 120,
    minutes: 15,
  },
  {
    id: 'task-2',
    title: 'A day to remember',
    mode: 'general',
    prompt:
      'Write about a day that you will always remember. Say what happened, who was with you and how you felt.',
    tips: [
      'Begin with when and where it happened.',
      'Use the past simple, and check irregular verbs such as “went”, “saw” and “felt”.',
      'Show the order with “first”, “after that” and “in the end”.',
      'Choose two or three moments. You do not need the whole day.',
    ],
    minWords: 90,
    maxWords: 130,
    minutes: 15,
  },
  {
    id: 'task-3',
    title: 'An email to your teacher',
    mode: 'toefl_email',
    prompt: 'Read the situation, then write an email to Ms Hale. Use complete sentences.',
    sourceMaterial: {
      kind: 'notes',
      title: 'A missed class',
      situation:
        'You missed yesterday’s English class. A classmate says that your teacher, Ms Hale, explained a project that is due next week. In your email:',
      points: [
        'Apologise and explain why you were absent.',
        'Ask for the information that you need about the project.',
        'Suggest a time when you could meet her.',
      ],
    },
    tips: [
      'Open with “Dear Ms Hale,” and close with “Kind regards,” and your name.',
      'Write two or three sentences for each of the three points.',
      'Ask politely: “Could you tell me…?” is better than “Tell me…”.',
      'Suggest an exact day and time, so that it is easy to reply.',
    ],
    minWords: 80,
    maxWords: 130,
    minutes: 7,
  },
  {
    id: 'task-4',
    title: 'A skill for the future',
    mode: 'duolingo',
    prompt:
      'What is one skill that you would like to learn? Explain why you chose it and how it would change your life.',
    tips: [
      'Time is short, so take your first idea and name it straight away.',
      'Give two reasons, and add a small example to each.',
      'Use “would” and “could” for things you imagine: “I could cook for my friends.”',
      'Keep the last 30 seconds for checking your spelling.',
    ],
    minWords: 100,
    maxWords: 140,
    minutes: 5,
  },
  {
    id: 'task-5',
    title: 'Alone or in a group?',
    mode: 'toefl_discussion',
    prompt:
      'Your class is discussing study habits. Write a post that answers the professor’s question. Give your opinion, support it and add an idea of your own.',
    sourceMaterial: STUDY_GROUPS_DISCUSSION,
    tips: [
      'Choose one side in your first sentence.',
      'Mention a classmate: “I agree with Lina that…” or “Unlike Marco, I think…”.',
      'Add a reason that neither student gave.',
      'Support it with one example from your own studies.',
    ],
    minWords: 100,
    maxWords: 150,
    minutes: 10,
  },
  {
    id: 'task-6',
    title: 'A letter to a friend',
    mode: 'ielts_t1',
    prompt:
      'Read the situation, then write a letter to your friend. Begin with “Dear” and your friend’s name. Leave out the addresses.',
    sourceMaterial: {
      kind: 'notes',
      title: 'A friend is coming to visit',
      situation:
        'A friend from another country wants to spend a week in your town and has asked for your advice. In your letter:',
      points: [
        'Say which month is best for the visit, and why.',
        'Describe what you could do together.',
        'Tell your friend what to bring.',
      ],
    },
    tips: [
      'This is a friend, so be informal. Short forms such as “I’m” and “you’ll” are fine.',
      'Give each of the three points its own paragraph.',
      'Vary your advice: “You should…”, “Why don’t we…?”, “Don’t forget…”.',
      'Finish warmly: “I can’t wait to see you.”',
      'Letters are Task 1 of IELTS General Training. The Academic test has a chart instead.',
    ],
    minWords: 150,
    maxWords: 190,
    minutes: 20,
  },
  {
    id: 'task-7',
    title: 'City or countryside?',
    mode: 'cambridge',
    prompt:
      'Is it better for children to grow up in a city or in the countryside? Write an essay for your teacher. Use all the notes and explain your opinion.',
    sourceMaterial: {
      kind: 'notes',
      title: 'Where to grow up',
      situation: 'Your English class has been talking about family life. Write about:',
      points: ['Schools', 'Free time', 'An idea of your own'],
    },
    tips: [
      'Plan five short paragraphs: an opening, one for each note, and an ending.',
      'Your own idea must be new. You could try health, safety or friends.',
      'Compare the two places: “quieter than”, “more choice than”, “not as safe as”.',
      'Answer the question clearly in your last paragraph.',
    ],
    minWords: 140,
    maxWords: 190,
    minutes: 40,
  },
  {
    id: 'task-8',
    title: 'Describe a table',
    mode: 'ielts_t1',
    prompt:
      'The table shows how many people in three age groups did four activities at a sports centre last month. Report the main features and compare the groups.',
    sourceMaterial: SPORTS_CENTRE_TABLE,
    tips: [
      'Start with one sentence that says what the table shows.',
      'Find the most popular activity in each age group. That is your overview.',
      'Choose about six figures. Do not list all twelve.',
      'Use the past tense, and do not give your opinion.',
    ],
    minWords: 150,
    maxWords: 190,
    minutes: 20,
  },
];
