import type { TopicContent } from '../topicContent';

export const WORK: TopicContent = {
  debates: [
    {
      title: 'The four-day week',
      statement: 'companies should move to a four-day working week',
      background: 'Many employees say that work leaves them too little time for the rest of life.',
      question: 'Should companies move to a four-day working week?',
      supportingArguments: [
        {
          aspect: 'productivity',
          claim: 'rested employees get just as much done',
          evidence:
            'In one six-month trial, offices that closed on Fridays completed the same amount of work.',
          rebuttal:
            'The trial included only offices. A nurse or a bus driver cannot do five days of work in four.',
        },
        {
          aspect: 'stress',
          claim: 'a longer weekend would reduce stress',
          evidence:
            'Staff with three free days take less sick leave and say that they sleep better.',
          rebuttal:
            'The same work is pressed into longer, busier days, and after a year stress returns to its old level.',
        },
        {
          aspect: 'the environment',
          claim: 'fewer working days would mean less pollution',
          evidence: 'Closing for one day removes a fifth of all journeys to work.',
          rebuttal:
            'People use long weekends for trips by car and plane, which cause more pollution than going to work.',
        },
      ],
    },
    {
      title: 'Working from home',
      statement: 'office workers should have the right to work from home',
      background: 'Many office jobs can now be done from almost anywhere.',
      question: 'Should office workers have the right to work from home?',
      supportingArguments: [
        {
          aspect: 'time',
          claim: 'working from home gives people more free time',
          evidence: 'A typical employee saves five hours a week by not travelling to the office.',
          rebuttal:
            'The saved hours usually turn into extra work, because people at home find it hard to stop.',
        },
        {
          aspect: 'quality of work',
          claim: 'people do better work in a quiet place',
          evidence:
            'One company found that its staff made fewer mistakes at home than in a noisy office.',
          rebuttal:
            'That is true only of simple tasks. New staff learn more slowly alone, and teams have fewer ideas.',
        },
        {
          aspect: 'cost',
          claim: 'everyone would save money',
          evidence: 'Companies with smaller offices spend much less on rent and electricity.',
          rebuttal:
            'The costs are just passed to employees, who need a spare room and pay more for heating.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'Pay or satisfaction',
      statement: 'enjoying your job is more important than earning a high salary',
    },
    {
      title: 'One career or many',
      statement: 'it is better to change career several times than to stay in one profession',
    },
    {
      title: 'Open salaries',
      statement: 'companies should tell their staff what every employee earns',
    },
  ],
  charts: [
    {
      chartType: 'pie',
      title: 'Jobs by sector',
      description: 'the share of workers in four sectors of one country’s economy in 1985 and 2025',
      unit: '%',
      categories: ['Farming', 'Factories', 'Services', 'Technology'],
      series: [
        { name: '1985', values: [24, 38, 35, 3] },
        { name: '2025', values: [6, 19, 57, 18] },
      ],
    },
    {
      chartType: 'table',
      title: 'Days worked at home',
      description:
        'the average number of days a month that staff in four fields worked at home in three different years',
      unit: 'days',
      categories: ['Software', 'Finance', 'Education', 'Health care'],
      series: [
        { name: '2015', values: [4, 2, 1, 0] },
        { name: '2020', values: [18, 15, 11, 2] },
        { name: '2025', values: [13, 8, 3, 1] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'New working hours',
      situation: 'You are starting an evening course and need to leave work early twice a week.',
      recipient: 'your manager',
      points: [
        'Describe the course.',
        'Explain how it will help you in your job.',
        'Suggest how you could make up the time.',
      ],
    },
    {
      title: 'Work experience',
      situation: 'You have just finished two weeks of work experience at a local company.',
      recipient: 'the person who trained you',
      points: ['Thank them for their help.', 'Say what you learned.', 'Ask about future jobs.'],
    },
  ],
  personalQuestions: [
    {
      title: 'A difficult team',
      subject: 'a time when you worked with someone very different from you',
      followUp: 'What did you learn from each other?',
    },
    {
      title: 'Work to be proud of',
      subject: 'a piece of work that you are proud of',
      followUp: 'Why does it matter to you?',
    },
    {
      title: 'A first responsibility',
      subject: 'the first time that other people depended on your work',
      followUp: 'How did you deal with the responsibility?',
    },
  ],
};
