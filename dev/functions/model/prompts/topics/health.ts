import type { TopicContent } from '../topicContent';

export const HEALTH: TopicContent = {
  debates: [
    {
      title: 'A tax on sugar',
      statement: 'governments should put a high tax on sugary drinks',
      background: 'Doctors warn that many people consume far too much sugar.',
      question: 'Should governments put a high tax on sugary drinks?',
      supportingArguments: [
        {
          aspect: 'eating habits',
          claim: 'higher prices would make people consume less sugar',
          evidence:
            'In one country, sales of sugary drinks fell by a quarter after a tax was introduced.',
          rebuttal:
            'People who give up sweet drinks often buy more cakes and chocolate, so their diet hardly changes.',
        },
        {
          aspect: 'cost',
          claim: 'the tax would raise money for health care',
          evidence: 'A few coins on every bottle could pay for thousands of nurses and dentists.',
          rebuttal:
            'If the tax works, sales fall and the money disappears. Hospitals cannot depend on it.',
        },
        {
          aspect: 'food companies',
          claim: 'companies would make healthier products',
          evidence:
            'To avoid the tax, several large brands have already cut the sugar in their recipes by half.',
          rebuttal:
            'They replace sugar with sweeteners, which keep children used to very sweet tastes.',
        },
      ],
    },
    {
      title: 'Free sports centres',
      statement: 'public sports centres should be free for everyone',
      background: 'Many adults take almost no exercise.',
      question: 'Should public sports centres be free for everyone?',
      supportingArguments: [
        {
          aspect: 'fitness',
          claim: 'free entry would make more people active',
          evidence:
            'When one city stopped charging at its swimming pools, visits rose by sixty per cent.',
          rebuttal:
            'Most of the extra visits came from people who already swam. Inactive people say that they lack time, not money.',
        },
        {
          aspect: 'cost',
          claim: 'the plan would save money in the end',
          evidence: 'Active people need fewer medicines and spend fewer days in hospital.',
          rebuttal:
            'Any savings would take decades to appear, but staff and heating must be paid for now.',
        },
        {
          aspect: 'community',
          claim: 'sport brings neighbours together',
          evidence: 'Free classes give lonely people a reason to leave home and make friends.',
          rebuttal:
            'Free centres become so crowded that older and less confident visitors stop coming.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'Prevention or cure',
      statement: 'governments should spend more on preventing illness than on treating it',
    },
    { title: 'Fast food advertising', statement: 'advertisements for fast food should be banned' },
    {
      title: 'Daily sport at school',
      statement: 'children should have a sports lesson every school day',
    },
  ],
  charts: [
    {
      chartType: 'bar',
      title: 'Weekly exercise by age',
      description:
        'the average time that men and women in one country spent exercising each week in 2025',
      unit: 'minutes',
      categories: ['16–24', '25–44', '45–64', '65+'],
      series: [
        { name: 'Men', values: [210, 130, 105, 90] },
        { name: 'Women', values: [165, 140, 125, 70] },
      ],
    },
    {
      chartType: 'line',
      title: 'What people drink',
      description:
        'how much of three drinks the average person in one country bought each year from 2005 to 2025',
      unit: 'litres',
      categories: ['2005', '2010', '2015', '2020', '2025'],
      series: [
        { name: 'Soft drinks', values: [98, 104, 91, 74, 62] },
        { name: 'Bottled water', values: [30, 42, 58, 77, 95] },
        { name: 'Milk', values: [85, 80, 76, 70, 66] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'Pausing a membership',
      situation: 'You have hurt your knee and cannot use your gym for two months.',
      recipient: 'the gym manager',
      points: [
        'Explain what happened.',
        'Ask to pause your membership.',
        'Say when you hope to return.',
      ],
    },
    {
      title: 'Healthier lunches',
      situation: 'The canteen where you work or study sells very little healthy food.',
      recipient: 'the canteen manager',
      points: [
        'Say what you like about the canteen.',
        'Describe the problem with the menu.',
        'Suggest some new dishes.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'A healthy change',
      subject: 'a change that made you feel healthier',
      followUp: 'How did you keep to it?',
    },
    {
      title: 'Under pressure',
      subject: 'a time when you were under a lot of pressure',
      followUp: 'What did you learn about looking after yourself?',
    },
    {
      title: 'Caring for someone',
      subject: 'a time when you looked after another person',
      followUp: 'How did it change your relationship?',
    },
  ],
};
