import type { TopicContent } from '../topicContent';

export const TECHNOLOGY: TopicContent = {
  debates: [
    {
      title: 'Phones at school',
      statement: 'schools should ban mobile phones for the whole day',
      background: 'Most children now own a phone before they start secondary school.',
      question: 'Should schools ban mobile phones for the whole day?',
      supportingArguments: [
        {
          aspect: 'learning',
          claim: 'students would concentrate better without their phones',
          evidence: 'At one school that locked phones away, test scores rose within a year.',
          rebuttal:
            'That school made its classes smaller in the same year. Schools that only banned phones saw no change.',
        },
        {
          aspect: 'friendships',
          claim: 'children would spend more time talking to each other',
          evidence:
            'Teachers say that playgrounds fill with games and conversation when the screens disappear.',
          rebuttal:
            'Shy children often join a group by sharing games and videos. Without a phone, many of them sit alone.',
        },
        {
          aspect: 'safety',
          claim: 'a ban would reduce online bullying',
          evidence: 'Many hurtful photos are taken and shared during the school day.',
          rebuttal:
            'Most hurtful messages are sent in the evening, when a school rule has no effect.',
        },
      ],
    },
    {
      title: 'Driverless cars',
      statement: 'cities should replace ordinary cars with driverless ones',
      background: 'Cars that drive themselves are already being tested on public roads.',
      question: 'Should cities replace ordinary cars with driverless ones?',
      supportingArguments: [
        {
          aspect: 'safety',
          claim: 'driverless cars would make the roads safer',
          evidence:
            'Most accidents are caused by human error, and a computer never gets tired or angry.',
          rebuttal:
            'The cars are mostly tested in good weather. In snow or heavy rain, their sensors can miss people and signs.',
        },
        {
          aspect: 'traffic',
          claim: 'there would be fewer traffic jams',
          evidence:
            'Cars that communicate with each other can travel close together at a steady speed.',
          rebuttal:
            'Easier journeys mean more journeys, and empty cars would fill the streets between passengers.',
        },
        {
          aspect: 'independence',
          claim: 'people who cannot drive would gain their independence',
          evidence:
            'Older and disabled people could visit friends or a doctor without asking for a lift.',
          rebuttal:
            'Many of these passengers need a driver’s help to get in and out, and the fares would be too high for them.',
        },
      ],
    },
  ],
  opinions: [
    { title: 'Life without cash', statement: 'shops should be allowed to refuse cash' },
    {
      title: 'Social media and age',
      statement: 'children under sixteen should not be allowed to use social media',
    },
    {
      title: 'Machines and thinking',
      statement: 'relying on technology makes people worse at solving problems',
    },
  ],
  charts: [
    {
      chartType: 'line',
      title: 'Where people get their news',
      description: 'the main source of news for adults in one country from 2005 to 2025',
      unit: '%',
      categories: ['2005', '2010', '2015', '2020', '2025'],
      series: [
        { name: 'Television', values: [62, 56, 47, 36, 27] },
        { name: 'Newspapers', values: [30, 24, 15, 9, 5] },
        { name: 'Internet', values: [8, 20, 38, 55, 68] },
      ],
    },
    {
      chartType: 'table',
      title: 'Weekly screen time by age',
      description:
        'the hours that people in four age groups spent on three devices each week in 2025',
      unit: 'hours',
      categories: ['16–24', '25–44', '45–64', '65+'],
      series: [
        { name: 'Phone', values: [31, 24, 14, 6] },
        { name: 'Computer', values: [15, 22, 18, 5] },
        { name: 'Television', values: [7, 12, 19, 29] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'A faulty laptop',
      situation: 'You bought a laptop online two weeks ago, and it has stopped working properly.',
      recipient: 'the shop’s manager',
      points: [
        'Describe the problem.',
        'Explain how it affects your work or studies.',
        'Say what you would like the shop to do.',
      ],
    },
    {
      title: 'Computer lessons',
      situation: 'A community centre wants volunteers to teach older people to use the internet.',
      recipient: 'the organiser',
      points: [
        'Say why you would like to help.',
        'Describe your experience.',
        'Ask about days and times.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'A day offline',
      subject: 'a time when you had to manage without your phone or the internet',
      followUp: 'What did you discover about your habits?',
    },
    {
      title: 'A useful invention',
      subject: 'a piece of technology that changed your daily life',
      followUp: 'What have you gained, and what have you lost?',
    },
    {
      title: 'Making it work',
      subject: 'something that you built or repaired yourself',
      followUp: 'What did you do when it went wrong?',
    },
  ],
};
