import type { Puzzle } from '../../domain/puzzle/puzzle';

export const HARD_STORY_PUZZLES: Puzzle[] = [
  {
    id: 'silent-key',
    title: 'The silent key',
    sentences: [
      {
        text: 'Last winter, Irena bought an old piano with one silent key.',
        clue: 'This names Irena and introduces “an old piano”.',
      },
      {
        text: 'Hoping to find the cause, she lifted the lid.',
        clue: '“The cause” is the reason why the key is silent.',
      },
      {
        text: 'Under it, stuck between the strings, was a yellow envelope.',
        clue: '“Under it” means under the lid.',
      },
      {
        text: 'This held a page of music, signed by someone called Pavel Orlik.',
        clue: '“This” means the envelope.',
      },
      {
        text: 'A search for that name led her to a care home in the next town.',
        clue: '“That name” is Pavel Orlik.',
      },
      {
        text: 'There she played the piece to its composer, now aged ninety.',
        clue: '“There” means at the care home.',
      },
      {
        text: 'He listened to the end, smiled and said that it was a little too fast.',
        clue: '“He” is the composer, and he can listen only when she plays.',
      },
    ],
  },
  {
    id: 'chocolate',
    title: 'From tree to chocolate',
    sentences: [
      {
        text: 'Chocolate begins as seeds inside the fruit of the cacao tree.',
        clue: 'This gives the topic, and “begins” shows the first stage.',
      },
      {
        text: 'Farmers take out these seeds and leave them in boxes for a week.',
        clue: '“These seeds” points back to the seeds in the fruit.',
      },
      {
        text: 'During that time, they develop their flavour but remain very wet.',
        clue: '“That time” means the week in the boxes.',
      },
      {
        text: 'They must therefore be dried before they are shipped to a factory.',
        clue: '“Therefore” links “dried” to “very wet”.',
      },
      {
        text: 'On arrival, they are roasted, which loosens their shells.',
        clue: '“On arrival” means when they reach the factory.',
      },
      {
        text: 'With these removed, the centres are ground into a bitter paste.',
        clue: '“These” means the shells.',
      },
      {
        text: 'Sugar is added to sweeten it, and the mixture is stirred for hours.',
        clue: '“It” means the bitter paste.',
      },
      {
        text: 'Only then is it smooth enough to be made into bars.',
        clue: '“Only then” means after the hours of stirring.',
      },
    ],
  },
  {
    id: 'rat-reward',
    title: 'A reward for rats',
    sentences: [
      {
        text: 'A port town once had a serious problem with rats.',
        clue: '“Once” and “a port town” open the story.',
      },
      {
        text: 'To get rid of them, the mayor offered a coin for every one caught.',
        clue: '“Them” means the rats.',
      },
      {
        text: 'At first the plan worked, and the animals became hard to find.',
        clue: '“The plan” is the mayor’s offer. “At first” warns of a change.',
      },
      {
        text: 'Strangely, though, the number brought in for payment kept rising.',
        clue: '“Though” contrasts the rising number with “hard to find”.',
      },
      {
        text: 'An inspector was sent to solve this mystery.',
        clue: '“This mystery” sums up the strange rise.',
      },
      {
        text: 'She discovered that people were breeding rats on secret farms.',
        clue: '“She” is the inspector.',
      },
      {
        text: 'On reading her report, the mayor cancelled the reward.',
        clue: '“Her report” contains what she discovered.',
      },
      {
        text: 'The breeders, left with worthless animals, simply set them free.',
        clue: 'The rats are “worthless” only after the reward has ended.',
      },
    ],
  },
  {
    id: 'sea-forests',
    title: 'Forests under the sea',
    sentences: [
      {
        text: 'Along some coasts, tall seaweed grows in great underwater forests.',
        clue: 'This introduces the forests and points back to nothing.',
      },
      {
        text: 'Their main enemy is the sea urchin, a small animal that eats the stems.',
        clue: '“Their” means the forests’.',
      },
      {
        text: 'It, in turn, is eaten by sea otters, which keep its numbers low.',
        clue: '“It” is the urchin, and “in turn” adds the next link in the chain.',
      },
      {
        text: 'This balance was destroyed when hunters killed the otters for their fur.',
        clue: '“This balance” sums up the seaweed, the urchins and the otters.',
      },
      {
        text: 'With nothing to control them, the urchins spread and the forests vanished.',
        clue: 'There is “nothing to control them” because the otters have gone.',
      },
      {
        text: 'This damage continued until the hunting was banned and otters came back.',
        clue: '“This damage” means the loss of the forests.',
      },
      {
        text: 'Since their return, the seaweed has recovered in many places.',
        clue: '“Their return” points back to “otters came back”.',
      },
    ],
  },
  {
    id: 'missing-paths',
    title: 'The missing paths',
    sentences: [
      {
        text: 'An architect once designed a college with lawns but no paths.',
        clue: '“Once” and “an architect” open the story.',
      },
      {
        text: 'The director assumed that this was a mistake and asked her to correct it.',
        clue: '“This” means having no paths.',
      },
      {
        text: 'She refused, and told him to wait until the spring.',
        clue: '“Refused” answers “asked”, and “him” is the director.',
      },
      {
        text: 'By then, the students’ feet had worn lines across the grass.',
        clue: '“By then” means by the spring.',
      },
      {
        text: 'Some of these were straight, while others curved around the trees.',
        clue: '“These” means the lines in the grass.',
      },
      {
        text: 'Whatever their shape, she had each one covered with stone.',
        clue: '“Whatever their shape” points back to “straight” and “curved”.',
      },
      {
        text: 'The resulting paths were so useful that nobody walked on the grass again.',
        clue: '“The resulting paths” are the lines, now covered with stone.',
      },
    ],
  },
  {
    id: 'memory-experiment',
    title: 'A classroom experiment',
    sentences: [
      {
        text: 'A teacher wanted to know the best way to remember new words.',
        clue: 'This introduces “a teacher” and her question.',
      },
      {
        text: 'To find out, she gave the same list to two groups of students.',
        clue: '“To find out” follows “wanted to know”.',
      },
      {
        text: 'One group read it four times.',
        clue: '“One group” is one of the two, and “it” is the list.',
      },
      {
        text: 'The other read it only once and then tested themselves.',
        clue: '“The other” always follows “one”.',
      },
      {
        text: 'Straight after these two activities, the first group remembered more.',
        clue: '“These two activities” needs both groups before it.',
      },
      {
        text: 'A week later, however, the result was the opposite.',
        clue: '“The opposite” needs an earlier result to contrast with.',
      },
      {
        text: 'This reversal convinced her that testing builds stronger memories.',
        clue: '“This reversal” points back to “the opposite”.',
      },
      {
        text: 'Because of that belief, her lessons now always end with a quiz.',
        clue: '“That belief” is what she became convinced of. “Now” ends the story.',
      },
    ],
  },
];
