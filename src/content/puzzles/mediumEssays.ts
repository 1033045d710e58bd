import type { Puzzle } from '../../domain/puzzle/puzzle';

export const MEDIUM_ESSAY_PUZZLES: Puzzle[] = [
  {
    id: 'online-courses',
    title: 'Online courses',
    sentences: [
      {
        text: 'Online courses have one great advantage and one serious weakness.',
        clue: 'This topic sentence gives the plan of the paragraph.',
      },
      {
        text: 'The advantage is that students can study whenever they like.',
        clue: '“The advantage” takes up the first half of the plan.',
      },
      {
        text: 'Yet this freedom is also the weakness, as it makes work easy to delay.',
        clue: '“This freedom” sums up “whenever they like”.',
      },
      {
        text: 'After a few such delays, many learners give up and leave.',
        clue: '“Such delays” points back to “easy to delay”.',
      },
      {
        text: 'To stop them from leaving, good courses set weekly deadlines.',
        clue: '“Them” means the learners who give up. The solution comes last.',
      },
    ],
  },
  {
    id: 'teenagers-and-sleep',
    title: 'Teenagers and sleep',
    sentences: [
      {
        text: 'Most teenagers do not feel sleepy until late at night.',
        clue: 'This names the subject, teenagers, and points back to nothing.',
      },
      {
        text: 'Nevertheless, their schools expect them to get up early.',
        clue: '“Nevertheless” contrasts “early” with “late”.',
      },
      {
        text: 'This combination leaves them too tired to learn.',
        clue: '“This combination” needs two facts before it.',
      },
      {
        text: 'One simple solution would be to start lessons an hour later.',
        clue: 'A solution comes after the problem is clear.',
      },
      {
        text: 'Such a change would cost little and could improve their marks.',
        clue: '“Such a change” means starting lessons later.',
      },
    ],
  },
  {
    id: 'museum-graph',
    title: 'Describing a graph',
    sentences: [
      {
        text: 'The graph shows the number of visitors to a museum over one year.',
        clue: 'A report begins by saying what the graph shows.',
      },
      {
        text: 'The figure began at 2,000 in January.',
        clue: '“The figure” is the number of visitors, and January comes first.',
      },
      {
        text: 'It then rose steadily, reaching a peak in July.',
        clue: '“Then” moves on from the starting figure.',
      },
      {
        text: 'This high point was followed by a sharp fall.',
        clue: '“This high point” is another way to say “a peak”.',
      },
      {
        text: 'The decline ended in October, at 3,000 visitors.',
        clue: '“The decline” is another way to say “a sharp fall”.',
      },
      {
        text: 'Numbers stayed at that level for the rest of the year.',
        clue: '“That level” means 3,000, and the year is now complete.',
      },
    ],
  },
  {
    id: 'city-trees',
    title: 'Cooler cities',
    sentences: [
      {
        text: 'In summer, cities are often hotter than the countryside around them.',
        clue: 'This introduces the problem and points back to nothing.',
      },
      {
        text: 'The main reason for this difference is that roads and walls store heat.',
        clue: '“This difference” means that cities are hotter.',
      },
      {
        text: 'The cheapest way to cool these surfaces is to shade them with trees.',
        clue: '“These surfaces” means the roads and walls.',
      },
      {
        text: 'Admittedly, trees take many years to grow large enough.',
        clue: '“Admittedly” accepts a weak point in the idea just given.',
      },
      {
        text: 'But such slow growth is simply a reason to plant them now.',
        clue: '“Such slow growth” points back to “many years”, and “but” answers it.',
      },
    ],
  },
  {
    id: 'refund-email',
    title: 'Asking for a refund',
    sentences: [
      {
        text: 'I am writing about a lamp that I bought from your shop on 3 May.',
        clue: 'A formal email begins with its purpose.',
      },
      {
        text: 'Just two days later, it stopped working.',
        clue: '“Two days later” counts from 3 May, and “it” is the lamp.',
      },
      {
        text: 'I reported the fault to an assistant, who promised to call me back.',
        clue: '“The fault” means that the lamp stopped working.',
      },
      {
        text: 'However, she has still not done so.',
        clue: '“She” is the assistant, and “done so” replaces “called me back”.',
      },
      {
        text: 'Because of this delay, I would now like a refund.',
        clue: '“This delay” is the wait for the call.',
      },
      {
        text: 'Please pay it into my account by Friday.',
        clue: '“It” means the refund. The request for action comes last.',
      },
    ],
  },
  {
    id: 'end-of-cash',
    title: 'The end of cash?',
    sentences: [
      {
        text: 'Many shops have stopped accepting cash.',
        clue: 'This introduces the topic and points back to nothing.',
      },
      {
        text: 'They give two reasons for this decision.',
        clue: '“They” means the shops, and “this decision” is refusing cash.',
      },
      {
        text: 'One is speed, since a card payment takes only seconds.',
        clue: '“One” means one of the two reasons.',
      },
      {
        text: 'The other is safety, since an empty till attracts no thieves.',
        clue: '“The other” always follows “one”.',
      },
      {
        text: 'Both arguments are sensible, but they ignore people with no bank account.',
        clue: '“Both arguments” needs the two reasons before it.',
      },
      {
        text: 'For these customers, a card-only shop is a closed shop.',
        clue: '“These customers” are the people with no bank account.',
      },
    ],
  },
];
