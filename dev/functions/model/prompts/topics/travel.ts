import type { TopicContent } from '../topicContent';

export const TRAVEL: TopicContent = {
  debates: [
    {
      title: 'Limiting tourists',
      statement: 'popular cities should limit the number of tourists',
      background: 'Some historic cities receive more visitors in a week than they have residents.',
      question: 'Should popular cities limit the number of tourists?',
      supportingArguments: [
        {
          aspect: 'housing',
          claim: 'a limit would make homes affordable again',
          evidence:
            'In one old town, a third of all flats are now rented to visitors instead of families.',
          rebuttal:
            'Rents are rising just as fast in cities with few tourists. The real cause is a lack of new homes.',
        },
        {
          aspect: 'historic buildings',
          claim: 'smaller crowds would protect historic buildings',
          evidence:
            'Millions of feet wear away stone steps and floors that have lasted for centuries.',
          rebuttal:
            'Weather does far more damage than visitors, and it is ticket money that pays for the repairs.',
        },
        {
          aspect: 'other regions',
          claim: 'quieter regions would get a share of the income',
          evidence: 'Travellers who cannot book the famous city will discover the towns around it.',
          rebuttal:
            'Most people who cannot see the famous city choose another country, so nearby towns lose visitors too.',
        },
      ],
    },
    {
      title: 'Trains instead of planes',
      statement: 'short flights should be replaced by trains',
      background: 'Millions of people fly between cities that are only a few hours apart by rail.',
      question: 'Should short flights be replaced by trains?',
      supportingArguments: [
        {
          aspect: 'pollution',
          claim: 'trains cause far less pollution',
          evidence:
            'A rail passenger produces about a sixth of the carbon of someone who flies the same route.',
          rebuttal: 'Airports would give the free space to long flights, which pollute even more.',
        },
        {
          aspect: 'journey time',
          claim: 'the whole journey is often quicker by train',
          evidence: 'Stations are in city centres, and there are no long queues for security.',
          rebuttal:
            'That is true only between large cities. People in smaller places must change trains several times.',
        },
        {
          aspect: 'ticket prices',
          claim: 'more passengers would make rail tickets cheaper',
          evidence: 'A full train costs little more to run than an empty one.',
          rebuttal:
            'Without competition from airlines, rail companies would be free to raise their prices.',
        },
      ],
    },
  ],
  opinions: [
    {
      title: 'A year of travel',
      statement: 'young people should travel for a year before they start work or university',
    },
    {
      title: 'Holidays at home',
      statement: 'people learn as much from travelling in their own country as from going abroad',
    },
    {
      title: 'Local customs',
      statement: 'visitors should always follow the customs of the country that they are in',
    },
  ],
  charts: [
    {
      chartType: 'line',
      title: 'Visitors to three islands',
      description: 'the number of tourists who visited three islands from 2005 to 2025',
      unit: 'thousand visitors',
      categories: ['2005', '2010', '2015', '2020', '2025'],
      series: [
        { name: 'North Island', values: [120, 150, 210, 90, 260] },
        { name: 'Palm Island', values: [200, 195, 180, 70, 150] },
        { name: 'Coral Island', values: [40, 65, 110, 60, 190] },
      ],
    },
    {
      chartType: 'table',
      title: 'Journeys to work',
      description: 'how people in three cities travelled to work in 2025',
      unit: '%',
      categories: ['Car', 'Bus or train', 'Bicycle', 'On foot'],
      series: [
        { name: 'Easton', values: [58, 27, 5, 10] },
        { name: 'Lakeside', values: [31, 33, 24, 12] },
        { name: 'Milford', values: [22, 56, 7, 15] },
      ],
    },
  ],
  messageBriefs: [
    {
      title: 'A lost bag',
      situation: 'You left a bag in your hotel room at the end of a holiday.',
      recipient: 'the hotel manager',
      points: [
        'Give the details of your stay.',
        'Describe the bag and what is in it.',
        'Say how it can be returned to you.',
      ],
    },
    {
      title: 'A change of plan',
      situation:
        'You planned to visit a friend abroad next month, but you now have to change the dates.',
      recipient: 'your friend',
      points: [
        'Apologise and explain why.',
        'Suggest new dates.',
        'Say what you would like to do together.',
      ],
    },
  ],
  personalQuestions: [
    {
      title: 'A journey that went wrong',
      subject: 'a journey that did not go as planned',
      followUp: 'What did you learn about yourself?',
    },
    {
      title: 'Being new',
      subject: 'a time when you were new to a place',
      followUp: 'What helped you to feel at home?',
    },
    {
      title: 'A place to return to',
      subject: 'a place that you would like to visit again',
      followUp: 'Why does it mean so much to you?',
    },
  ],
};
