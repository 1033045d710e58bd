import type { TopicContent } from '../topicContent';

export const ENVIRONMENT: TopicContent = {
  debates: [
    {
      title: 'Car-free city centres',
      statement: 'private cars should be banned from city centres',
      background: 'Traffic makes many city centres noisy and polluted.',
      question: 'Should private cars be banned from city centres?',
      supportingArguments: [
        {
          aspect: 'air quality',
          claim: 'a ban would make the air cleaner',
          evidence: 'When one city closed its centre to cars, pollution there fell by a third.',
          rebuttal:
            'The pollution only moves. Drivers take longer routes through the suburbs, where more families live.',
        },
        {
          aspect: 'local shops',
          claim: 'local shops would gain customers',
          evidence:
            'People on foot stay longer and visit more shops than people who must hurry back to a car park.',
          rebuttal:
            'Cafés may gain, but shops that sell heavy goods lose their customers to stores outside town.',
        },
        {
          aspect: 'public space',
          claim: 'car parks could become green spaces',
          evidence: 'A single car park has enough room for a playground and fifty trees.',
          rebuttal:
            'Land in the centre is so valuable that it is nearly always sold for offices, not turned into parks.',
        },
      ],
    },
    {
      title: 'Paying for rubbish',
      statement: 'households should pay for each bag of rubbish that they throw away',
      background: 'Towns are running out of places to put their waste.',
      question: 'Should households pay for each bag of rubbish that they throw away?',
      supportingArguments: [
        {
          aspect: 'recycling',
          claim: 'a charge would make people recycle more',
          evidence: 'In one town, the amount of recycling doubled in the first year of the charge.',
          rebuttal:
            'People hide ordinary rubbish in the free recycling bins, so whole loads have to be thrown away.',
        },
        {
          aspect: 'fairness',
          claim: 'it is fair that those who waste the most pay the most',
          evidence:
            'Today, a careful person with one small bag pays as much as a neighbour with six.',
          rebuttal:
            'Families with babies or sick relatives cannot avoid waste, and they are often the least able to pay.',
        },
        {
          aspect: 'packaging',
          claim: 'shops would have to use less packaging',
          evidence:
            'Customers who pay for every box and wrapper will choose products without them.',
          rebuttal:
            'Packaging is designed for whole countries. Companies will not change it to suit a few towns.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'The price of flying',
      statement: 'flights should be more expensive in order to protect the climate',
    },
    {
      title: 'Who protects the planet?',
      statement: 'only governments, not individuals, can solve environmental problems',
    },
    {
      title: 'Homes or wildlife',
      statement: 'protecting wildlife is more important than building new homes',
    },
  ],
  charts: [
    {
      chartType: 'pie',
      title: 'Sources of electricity',
      description: 'how one country produced its electricity in 2005 and 2025',
      unit: '%',
      categories: ['Coal', 'Gas', 'Nuclear', 'Wind', 'Solar'],
      series: [
        { name: '2005', values: [46, 30, 19, 4, 1] },
        { name: '2025', values: [9, 31, 16, 29, 15] },
      ],
    },
    {
      chartType: 'bar',
      title: 'Household recycling',
      description:
        'the percentage of four materials that households in one city recycled in 2010 and 2025',
      unit: '%',
      categories: ['Paper', 'Glass', 'Metal', 'Plastic'],
      series: [
        { name: '2010', values: [52, 44, 30, 12] },
        { name: '2025', values: [71, 78, 55, 34] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'Litter in the park',
      situation: 'The park near your home has become very dirty in the last few months.',
      recipient: 'the town council',
      points: [
        'Describe the problem.',
        'Explain how it affects local people.',
        'Suggest what the council could do.',
      ],
    },
    {
      title: 'A shared garden',
      situation: 'You would like to turn some empty land behind your building into a garden.',
      recipient: 'the owner of the building',
      points: [
        'Describe your idea.',
        'Explain how it would help the residents.',
        'Ask for a meeting.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'A place in nature',
      subject: 'a place in nature that matters to you',
      followUp: 'Why do you want to protect it?',
    },
    {
      title: 'A greener habit',
      subject: 'a habit that you changed in order to waste less',
      followUp: 'What was the hardest part?',
    },
    {
      title: 'Weather to remember',
      subject: 'a day when the weather changed your plans',
      followUp: 'What did the experience teach you?',
    },
  ],
};
