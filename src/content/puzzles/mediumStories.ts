import type { Puzzle } from '../../domain/puzzle/puzzle';

export const MEDIUM_STORY_PUZZLES: Puzzle[] = [
  {
    id: 'wrong-suitcase',
    title: 'The wrong suitcase',
    sentences: [
      {
        text: 'When Nadia opened her suitcase at the hotel, it was full of balloons.',
        clue: 'This names Nadia and sets the scene.',
      },
      {
        text: 'She realised at once that she had taken someone else’s bag.',
        clue: '“At once” shows her first reaction to the balloons.',
      },
      {
        text: 'Fortunately, its owner had written his number on the label.',
        clue: '“Its owner” points back to “someone else’s bag”.',
      },
      {
        text: 'When she rang it, he said that he was a clown with a show that evening.',
        clue: '“It” is the number, and “he” is the owner.',
      },
      {
        text: 'They swapped bags just ten minutes before it began.',
        clue: 'Here “it” means the show.',
      },
    ],
  },
  {
    id: 'recycling-paper',
    title: 'How paper is recycled',
    sentences: [
      {
        text: 'Recycling paper begins with sorting it into different types.',
        clue: '“Begins with” gives the first stage.',
      },
      {
        text: 'The sorted paper is then cut up and mixed with water.',
        clue: '“The sorted paper” shows that sorting has just happened.',
      },
      {
        text: 'This produces a thick grey liquid called pulp.',
        clue: '“This” means mixing paper with water.',
      },
      {
        text: 'Its colour comes from old ink, which has to be washed out.',
        clue: '“Its colour” points back to “grey”.',
      },
      {
        text: 'Once it is clean, the pulp is pressed into thin sheets.',
        clue: '“Once it is clean” follows the washing.',
      },
      {
        text: 'Finally, these are dried and rolled up, ready to use again.',
        clue: '“These” means the sheets, and “finally” marks the last stage.',
      },
    ],
  },
  {
    id: 'interview',
    title: 'The interview',
    sentences: [
      {
        text: 'In January, Kofi applied for a job at a design company.',
        clue: 'This names Kofi and introduces “a job” and “a design company”.',
      },
      {
        text: 'A week later, the company invited him to an interview.',
        clue: '“A week later” counts from the day he applied.',
      },
      {
        text: 'It went well until he spilt coffee on the manager’s notes.',
        clue: '“It” means the interview.',
      },
      {
        text: 'Instead of panicking, he turned the stain into a drawing of a bird.',
        clue: '“The stain” is the mark that the coffee made.',
      },
      {
        text: 'She liked it so much that she offered him the job.',
        clue: '“She” is the manager, and “it” is the drawing.',
      },
    ],
  },
  {
    id: 'raindrop',
    title: 'Where rain comes from',
    sentences: [
      {
        text: 'The journey of a raindrop starts when the sun warms the sea.',
        clue: 'This gives the topic, and “starts” shows the first stage.',
      },
      {
        text: 'This heat turns some of the water into a gas, which rises.',
        clue: '“This heat” points back to “the sun warms”.',
      },
      {
        text: 'As it climbs, the gas cools and forms tiny drops.',
        clue: '“Climbs” repeats the idea of “rises” in a new word.',
      },
      {
        text: 'These join together, growing bigger and heavier.',
        clue: '“These” means the tiny drops.',
      },
      {
        text: 'When the air can no longer hold them, they fall as rain.',
        clue: 'They fall because they are now heavy. The journey is over.',
      },
    ],
  },
  {
    id: 'street-library',
    title: 'The street library',
    sentences: [
      {
        text: 'Mrs Novak had more books than her shelves could hold.',
        clue: 'This names Mrs Novak and gives her problem.',
      },
      {
        text: 'She therefore left twenty of them in a box outside her gate.',
        clue: '“Therefore” gives the result, and “them” means the books.',
      },
      {
        text: 'She expected it to be empty by the evening.',
        clue: '“It” means the box.',
      },
      {
        text: 'Instead, she found thirty books inside.',
        clue: '“Instead” contrasts what happened with what she expected.',
      },
      {
        text: 'The extra ten had come from neighbours who thought it was a library.',
        clue: '“The extra ten” makes sense only after twenty and thirty.',
      },
      {
        text: 'Their mistake gave her an idea, and today it really is one.',
        clue: '“Their mistake” is the neighbours’ belief, and “one” means a library.',
      },
    ],
  },
  {
    id: 'first-race',
    title: 'My first race',
    sentences: [
      {
        text: 'Two years ago, I could not run for more than a minute.',
        clue: 'This is the earliest time and the starting situation.',
      },
      {
        text: 'That began to change when a friend gave me a training plan.',
        clue: '“That” means not being able to run.',
      },
      {
        text: 'It started with three short runs a week.',
        clue: '“It” means the training plan.',
      },
      {
        text: 'Each month these grew longer, until I felt ready for a race.',
        clue: '“These” means the short runs.',
      },
      {
        text: 'I entered one in May and finished last.',
        clue: '“One” replaces “a race”.',
      },
      {
        text: 'Despite that result, I have never felt so proud.',
        clue: '“That result” means finishing last.',
      },
    ],
  },
];
