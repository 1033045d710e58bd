import type { TopicContent } from '../topicContent';

export const SOCIETY: TopicContent = {
  debates: [
    {
      title: 'Voting at sixteen',
      statement: 'young people should be allowed to vote at sixteen',
      background: 'In most countries, people cannot vote until they are eighteen.',
      question: 'Should young people be allowed to vote at sixteen?',
      supportingArguments: [
        {
          aspect: 'fairness',
          claim: 'people who can work and pay tax deserve a vote',
          evidence:
            'Thousands of sixteen-year-olds have jobs, yet they have no say in how their taxes are spent.',
          rebuttal:
            'Very few of them earn enough to pay tax, and the law treats them as children in most other ways.',
        },
        {
          aspect: 'interest in politics',
          claim: 'voting early creates a habit for life',
          evidence:
            'In one region that lowered the age, sixteen-year-olds voted more often than people in their twenties.',
          rebuttal:
            'They voted because their parents took them along. Once they left home, they voted no more than others.',
        },
        {
          aspect: 'the future',
          claim: 'politicians would think more about the future',
          evidence:
            'Leaders who need young voters must take schools, housing and the climate seriously.',
          rebuttal:
            'The new voters would be only three per cent of the total, which is too few to change any party’s plans.',
        },
      ],
    },
    {
      title: 'A year of service',
      statement: 'every young adult should do a year of community service',
      background: 'Many people feel less connected to their neighbours than in the past.',
      question: 'Should every young adult do a year of community service?',
      supportingArguments: [
        {
          aspect: 'skills',
          claim: 'young people would gain useful skills',
          evidence:
            'Employers say that former volunteers are more reliable and work better in teams.',
          rebuttal:
            'Volunteers are motivated people to begin with. Those who are forced to take part learn very little.',
        },
        {
          aspect: 'local needs',
          claim: 'communities would get help that they badly need',
          evidence: 'Care homes, parks and libraries across the country are short of staff.',
          rebuttal:
            'Training new helpers every year takes skilled staff away from their real work.',
        },
        {
          aspect: 'understanding others',
          claim: 'people from different backgrounds would learn to trust each other',
          evidence: 'In one programme, most members made a close friend from another social group.',
          rebuttal:
            'In large programmes, richer families find the best places for their children, so the groups rarely mix.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'City or countryside',
      statement: 'a big city is the best place for children to grow up',
    },
    {
      title: 'Caring for older people',
      statement: 'families, not the state, should look after older people',
    },
    { title: 'Famous role models', statement: 'famous people have a duty to set a good example' },
  ],
  charts: [
    {
      chartType: 'line',
      title: 'Household size',
      description: 'the percentage of households of three sizes in one country from 1985 to 2025',
      unit: '%',
      categories: ['1985', '1995', '2005', '2015', '2025'],
      series: [
        { name: 'One person', values: [17, 22, 27, 32, 37] },
        { name: 'Two or three', values: [45, 47, 48, 48, 47] },
        { name: 'Four or more', values: [38, 31, 25, 20, 16] },
      ],
    },
    {
      chartType: 'pie',
      title: 'Family spending',
      description: 'how the average family in one country spent its income in 1995 and 2025',
      unit: '%',
      categories: ['Housing', 'Food', 'Transport', 'Leisure', 'Other'],
      series: [
        { name: '1995', values: [22, 30, 14, 10, 24] },
        { name: '2025', values: [36, 17, 15, 16, 16] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'Noise at night',
      situation: 'Your new neighbour often plays loud music late at night.',
      recipient: 'your neighbour',
      points: [
        'Introduce yourself.',
        'Explain how the noise affects you.',
        'Suggest an arrangement that suits you both.',
      ],
    },
    {
      title: 'Saving the community centre',
      situation: 'The council plans to close the community centre in your area.',
      recipient: 'the leader of the council',
      points: [
        'Say how you use the centre.',
        'Explain why it matters to local people.',
        'Suggest a way to keep it open.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'Changing your mind',
      subject: 'a conversation that changed your opinion',
      followUp: 'Why did it have such an effect on you?',
    },
    {
      title: 'Where you belong',
      subject: 'a group or community that you belong to',
      followUp: 'What do you give to it, and what does it give to you?',
    },
    {
      title: 'A stranger’s help',
      subject: 'a time when a stranger helped you',
      followUp: 'How has it affected the way you treat others?',
    },
  ],
};
