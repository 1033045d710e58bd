import type { TopicContent } from '../topicContent';

export const EDUCATION: TopicContent = {
  debates: [
    {
      title: 'A later school day',
      statement: 'secondary schools should start later in the morning',
      background: 'Many teenagers arrive at school too tired to learn.',
      question: 'Should secondary schools start later in the morning?',
      supportingArguments: [
        {
          aspect: 'health',
          claim: 'a later start would give teenagers the sleep that they need',
          evidence:
            'At one school that moved its first lesson to ten o’clock, students slept forty minutes longer each night.',
          rebuttal:
            'The extra sleep does not last. Within a few months, most students simply go to bed later.',
        },
        {
          aspect: 'exam results',
          claim: 'students who are fully awake get better results',
          evidence:
            'Teachers report that marks in the first lesson of the day are the lowest in the timetable.',
          rebuttal:
            'Low marks just move to the other end of the day, because students lose focus in the late afternoon.',
        },
        {
          aspect: 'travel',
          claim: 'journeys to school would be safer',
          evidence:
            'In winter, children would no longer walk or cycle through heavy morning traffic in the dark.',
          rebuttal:
            'A later start means a later finish, so children would travel home in the dark during the evening rush hour.',
        },
      ],
    },
    {
      title: 'Free university',
      statement: 'university should be free for all students',
      background: 'In many countries, students leave university with large debts.',
      question: 'Should university be free for everyone?',
      supportingArguments: [
        {
          aspect: 'fairness',
          claim: 'free courses would give poorer students a fair chance',
          evidence:
            'When one region removed its fees, applications from low-income families rose by a fifth.',
          rebuttal:
            'Rent and food cost more than fees, so the poorest still stay away, and richer families gain the most.',
        },
        {
          aspect: 'the economy',
          claim: 'more graduates would make the economy stronger',
          evidence:
            'Graduates earn more, and over a working life they repay the cost of their degrees in tax.',
          rebuttal:
            'Many graduates already do jobs that need no degree. Employers are short of electricians and builders instead.',
        },
        {
          aspect: 'choice of career',
          claim: 'graduates without debt could choose useful careers',
          evidence: 'Many would like to teach or nurse, but take office jobs to repay their loans.',
          rebuttal:
            'Surveys show that long hours, not debt, keep most people out of teaching and nursing.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'Exams or projects',
      statement: 'projects are a fairer way to test students than final exams',
    },
    { title: 'Money lessons', statement: 'every school should teach children how to manage money' },
    {
      title: 'Learning online',
      statement: 'online lessons can never replace a teacher in a classroom',
    },
  ],
  charts: [
    {
      chartType: 'bar',
      title: 'Adults in evening classes',
      description:
        'the number of adults who took four evening classes at one college in 2015 and 2025',
      unit: 'students',
      categories: ['Languages', 'Computing', 'Cookery', 'Art'],
      series: [
        { name: '2015', values: [420, 180, 260, 310] },
        { name: '2025', values: [290, 510, 340, 300] },
      ],
    },
    {
      chartType: 'line',
      title: 'Young people at university',
      description:
        'the percentage of men and women aged 20 who were at university in one country from 1985 to 2025',
      unit: '%',
      categories: ['1985', '1995', '2005', '2015', '2025'],
      series: [
        { name: 'Men', values: [18, 25, 33, 38, 39] },
        { name: 'Women', values: [12, 24, 38, 47, 54] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'A missed deadline',
      situation: 'You were ill last week and could not finish an important essay for your course.',
      recipient: 'your teacher',
      points: [
        'Explain what happened.',
        'Say how much of the work you have done.',
        'Ask for a new deadline.',
      ],
    },
    {
      title: 'Library opening hours',
      situation:
        'Your college library now closes at five o’clock, and your exams begin next month.',
      recipient: 'the library manager',
      points: [
        'Say how you use the library.',
        'Explain how the new hours affect you.',
        'Suggest a solution.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'A lesson outside class',
      subject: 'something important that you learned outside the classroom',
      followUp: 'How has it changed the way you think?',
    },
    {
      title: 'A hard subject',
      subject: 'a time when you found something very hard to learn',
      followUp: 'What helped you to continue?',
    },
    {
      title: 'A teacher to remember',
      subject: 'a person who taught you well',
      followUp: 'What did they do differently from others?',
    },
  ],
};
