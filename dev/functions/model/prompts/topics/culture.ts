import type { TopicContent } from '../topicContent';

export const CULTURE: TopicContent = {
  debates: [
    {
      title: 'Free museums',
      statement: 'all museums should be free to enter',
      background: 'A family visit to a museum can cost as much as a week’s food.',
      question: 'Should all museums be free to enter?',
      supportingArguments: [
        {
          aspect: 'education',
          claim: 'free entry would open culture to everyone',
          evidence:
            'When one national museum stopped selling tickets, the number of visits doubled.',
          rebuttal:
            'The same people simply came more often. The share of visitors from poorer areas did not change.',
        },
        {
          aspect: 'tourism',
          claim: 'free museums bring money to a city',
          evidence: 'They attract tourists, who then spend in hotels, shops and restaurants.',
          rebuttal:
            'Tourists who have paid for a flight will happily buy a ticket, so local taxpayers lose money for nothing.',
        },
        {
          aspect: 'funding',
          claim: 'museums can earn their income in other ways',
          evidence:
            'Visitors who pay nothing at the door spend more in the café and often leave a gift.',
          rebuttal:
            'This works only for famous museums. Small ones get most of their income from tickets and would close.',
        },
      ],
    },
    {
      title: 'Protecting local films',
      statement: 'cinemas should have to show a fixed share of local films',
      background: 'In many countries, most cinema tickets are sold for foreign films.',
      question: 'Should cinemas have to show a fixed share of local films?',
      supportingArguments: [
        {
          aspect: 'language and identity',
          claim: 'local films keep a country’s language and stories alive',
          evidence:
            'Children who see their own towns on screen take more interest in their history.',
          rebuttal:
            'Young people watch most films at home, so a rule for cinemas would hardly reach them.',
        },
        {
          aspect: 'jobs',
          claim: 'the rule would create jobs',
          evidence:
            'In one country with such a rule, the number of people working in film rose by half.',
          rebuttal:
            'Cinemas there had to show films to empty seats. Many closed, and their staff lost their jobs.',
        },
        {
          aspect: 'choice',
          claim: 'audiences would have more choice',
          evidence: 'At present, a single foreign hit can fill nearly every screen in town.',
          rebuttal:
            'When a place on screen is guaranteed, studios make cheap, similar films just to fill it.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'Old buildings',
      statement: 'old buildings should be protected even when a city needs the land',
    },
    {
      title: 'One world language',
      statement: 'the world would be better if everyone spoke the same language',
    },
    {
      title: 'Paying for the arts',
      statement: 'public money is better spent on science than on the arts',
    },
  ],
  charts: [
    {
      chartType: 'bar',
      title: 'Cultural visits',
      description:
        'the percentage of younger and older adults in one city who visited four kinds of place in 2025',
      unit: '%',
      categories: ['Cinema', 'Concert hall', 'Museum', 'Theatre'],
      series: [
        { name: 'Under 35', values: [78, 46, 31, 17] },
        { name: '35 and over', values: [49, 28, 44, 33] },
      ],
    },
    {
      chartType: 'line',
      title: 'Book sales by format',
      description: 'the sales of three formats of book in one country from 2010 to 2025',
      unit: 'million copies',
      categories: ['2010', '2015', '2020', '2025'],
      series: [
        { name: 'Printed', values: [64, 51, 49, 52] },
        { name: 'E-books', values: [4, 21, 24, 20] },
        { name: 'Audiobooks', values: [1, 3, 11, 23] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'A festival invitation',
      situation: 'A friend from another country will be in your town during an important festival.',
      recipient: 'your friend',
      points: [
        'Invite them to the festival.',
        'Describe what will happen.',
        'Say what they should wear or bring.',
      ],
    },
    {
      title: 'A disappointing concert',
      situation:
        'You went to a concert last week, but you could not see or hear well from your seat.',
      recipient: 'the manager of the concert hall',
      points: [
        'Give the details of your visit.',
        'Describe what went wrong.',
        'Say what you would like them to do.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'A family tradition',
      subject: 'a tradition that is important in your family',
      followUp: 'What would you keep, and what would you change?',
    },
    {
      title: 'A story that stayed',
      subject: 'a book, film or song that has stayed with you',
      followUp: 'What did it help you to understand?',
    },
    {
      title: 'A taste of home',
      subject: 'a meal that reminds you of home',
      followUp: 'What memories does it bring back?',
    },
  ],
};
