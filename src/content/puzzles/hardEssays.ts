import type { Puzzle } from '../../domain/puzzle/puzzle';

export const HARD_ESSAY_PUZZLES: Puzzle[] = [
  {
    id: 'wider-roads',
    title: 'Wider roads',
    sentences: [
      {
        text: 'When a road is crowded, the obvious answer is to make it wider.',
        clue: 'This introduces the idea that the paragraph will question.',
      },
      {
        text: 'For a few months, the extra lanes do make journeys faster.',
        clue: '“The extra lanes” come from making the road wider.',
      },
      {
        text: 'This improvement, however, attracts people who used to take the train.',
        clue: '“This improvement” means the faster journeys.',
      },
      {
        text: 'Their cars soon fill the new space, and the jams return.',
        clue: '“Their cars” belong to the people who used to take the train.',
      },
      {
        text: 'The city then widens the road again, and the whole cycle repeats.',
        clue: '“Again” is the response to the returning jams.',
      },
      {
        text: 'The only way to break it is to spend the money on something else.',
        clue: '“It” means the cycle.',
      },
      {
        text: 'The best candidate is the railway that those drivers left behind.',
        clue: '“The best candidate” says what “something else” should be.',
      },
    ],
  },
  {
    id: 'free-museums',
    title: 'Free museums',
    sentences: [
      {
        text: 'It is often argued that museums should be free for everyone.',
        clue: '“It is often argued” introduces a view to examine.',
      },
      {
        text: 'Supporters of this policy say that tickets keep poorer families away.',
        clue: '“This policy” means making museums free.',
      },
      {
        text: 'If they were right, free entry would bring in new kinds of visitor.',
        clue: '“They” means the supporters.',
      },
      {
        text: 'In practice, it often just brings the same people back more frequently.',
        clue: '“In practice” contrasts what happens with what “would” happen.',
      },
      {
        text: 'This pattern suggests that the real barrier is something other than price.',
        clue: '“This pattern” is the same people coming back.',
      },
      {
        text: 'That something may be a feeling of not belonging in such grand buildings.',
        clue: '“That something” repeats “something other than price”.',
      },
      {
        text: 'A feeling like this is easiest to change in childhood.',
        clue: '“A feeling like this” means not belonging.',
      },
      {
        text: 'School visits may therefore do more good than free tickets.',
        clue: '“Therefore” draws the conclusion, and “school” follows from “childhood”.',
      },
    ],
  },
  {
    id: 'too-much-choice',
    title: 'Too much choice',
    sentences: [
      {
        text: 'We tend to assume that more choice makes us happier.',
        clue: 'This introduces a common belief and points back to nothing.',
      },
      {
        text: 'Up to a point, this belief is correct.',
        clue: '“This belief” is what “we tend to assume”.',
      },
      {
        text: 'Beyond that point, each new option brings two costs.',
        clue: '“That point” repeats “up to a point”.',
      },
      {
        text: 'The first is the time that we need to compare it with the others.',
        clue: '“The first” means the first cost.',
      },
      {
        text: 'The second, which we feel only after deciding, is regret.',
        clue: '“The second” must follow “the first”.',
      },
      {
        text: 'This emotion comes from a fear that we missed the perfect option.',
        clue: '“This emotion” means regret.',
      },
      {
        text: 'The cure for that fear is to be content with “good enough”.',
        clue: '“That fear” points back to “a fear”. The advice comes last.',
      },
    ],
  },
  {
    id: 'hidden-causes',
    title: 'Hidden causes',
    sentences: [
      {
        text: 'On days when more ice cream is sold, more people get sunburnt.',
        clue: 'This gives two facts and points back to nothing.',
      },
      {
        text: 'A careless reader might conclude that one causes the other.',
        clue: '“One” and “the other” are ice cream and sunburn.',
      },
      {
        text: 'In fact, both are caused by a third factor: sunny weather.',
        clue: '“In fact” corrects the wrong conclusion straight away.',
      },
      {
        text: 'With a factor as obvious as the sun, the error is easy to see.',
        clue: 'This comments on the sun, so the sun must already be known.',
      },
      {
        text: 'It is much harder to spot in a claim such as “Tea drinkers live longer”.',
        clue: '“It” is the error, and “harder” contrasts with “easy”.',
      },
      {
        text: 'Here too there may be a hidden cause, such as income.',
        clue: '“Here too” means in the claim about tea.',
      },
      {
        text: 'Until that has been ruled out, the drink deserves none of the credit.',
        clue: '“That” is the hidden cause, and “the drink” is tea.',
      },
    ],
  },
  {
    id: 'why-learn-languages',
    title: 'Why learn a language?',
    sentences: [
      {
        text: 'Now that phones can translate, some say that learning languages is pointless.',
        clue: 'This introduces the view that the writer will answer.',
      },
      {
        text: 'Their argument assumes that we speak only to exchange information.',
        clue: '“Their” points back to “some”.',
      },
      {
        text: 'Sometimes, as when we buy a ticket, that is indeed all we want.',
        clue: '“That” means exchanging information.',
      },
      {
        text: 'In such simple cases, a machine is perfectly adequate.',
        clue: '“Such simple cases” are ones like buying a ticket.',
      },
      {
        text: 'At other times, though, we speak in order to build a friendship.',
        clue: '“At other times” is the partner of “sometimes”.',
      },
      {
        text: 'That kind of bond grows when each person sees the other making an effort.',
        clue: '“That kind of bond” means a friendship.',
      },
      {
        text: 'And effort is exactly what the machine is designed to remove.',
        clue: 'This begins with “effort”, the last idea of the sentence before.',
      },
      {
        text: 'By removing it, the machine delivers our words but loses their real message.',
        clue: '“By removing it” picks up “remove” and draws the conclusion.',
      },
    ],
  },
  {
    id: 'research-summary',
    title: 'A research summary',
    sentences: [
      {
        text: 'Many studies have examined how noise affects office workers.',
        clue: 'A research summary begins with what is already known.',
      },
      {
        text: 'Fewer, by contrast, have considered its effect on children.',
        clue: '“Fewer” means fewer studies, in contrast with “many”.',
      },
      {
        text: 'To fill this gap, we compared two classrooms in the same school.',
        clue: '“This gap” is the lack of studies about children.',
      },
      {
        text: 'One faced a busy road, while the other faced a quiet garden.',
        clue: '“One” and “the other” are the two classrooms.',
      },
      {
        text: 'Pupils in the former scored much lower in reading tests.',
        clue: '“The former” is the first of the two: the room by the road.',
      },
      {
        text: 'A likely explanation for these scores is that traffic interrupted lessons.',
        clue: '“These scores” points back to the reading tests.',
      },
      {
        text: 'If so, thicker windows should make the difference disappear.',
        clue: '“If so” means if this explanation is right.',
      },
      {
        text: 'We plan to test this prediction next year.',
        clue: '“This prediction” is what the windows “should” do.',
      },
    ],
  },
];
