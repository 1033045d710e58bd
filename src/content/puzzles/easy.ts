import type { Puzzle } from '../../domain/puzzle/puzzle';

export const EASY_PUZZLES: Puzzle[] = [
  {
    id: 'learning-to-cook',
    title: 'Learning to cook',
    sentences: [
      {
        text: 'Last year I decided to learn how to cook.',
        clue: 'This gives the topic and the time. It needs nothing before it.',
      },
      {
        text: 'At first, I could only boil eggs and make toast.',
        clue: '“At first” shows the earliest stage of learning.',
      },
      {
        text: 'Then my grandmother taught me to make soup.',
        clue: '“Then” shows the change that comes after “at first”.',
      },
      {
        text: 'Now I make it for my whole family every Sunday.',
        clue: '“It” means the soup, and “now” ends the story in the present.',
      },
    ],
  },
  {
    id: 'lost-wallet',
    title: 'The lost wallet',
    sentences: [
      {
        text: 'On Monday, Sara found a wallet on the bus.',
        clue: 'This names Sara and says “a wallet”. We use “a” for something new.',
      },
      {
        text: 'Inside it, there was a card with a phone number.',
        clue: '“It” means the wallet.',
      },
      {
        text: 'She called the number, and an old man answered.',
        clue: '“A phone number” becomes “the number” the second time.',
      },
      {
        text: 'He was so happy that he sent her flowers.',
        clue: '“He” means the old man, so we must meet him first.',
      },
    ],
  },
  {
    id: 'mint-tea',
    title: 'A glass of mint tea',
    sentences: [
      {
        text: 'Mint tea is very easy to make.',
        clue: 'This is the topic sentence. It says what the steps are for.',
      },
      {
        text: 'First, put some fresh leaves in a pot.',
        clue: '“First” starts the steps.',
      },
      {
        text: 'Next, cover them with hot water and wait five minutes.',
        clue: '“Next” follows “first”, and “them” means the leaves.',
      },
      {
        text: 'When the time is up, pour the tea into a glass.',
        clue: '“The time” means the five minutes.',
      },
    ],
  },
  {
    id: 'getting-to-school',
    title: 'Getting to school',
    sentences: [
      {
        text: 'There are two ways to get to my school.',
        clue: 'This is the topic sentence. It promises two things.',
      },
      {
        text: 'One is the bus, and the other is the train.',
        clue: '“One” and “the other” name the two ways.',
      },
      {
        text: 'The train is much faster.',
        clue: 'We can compare the two ways only after both have a name.',
      },
      {
        text: 'However, it also costs more, so I usually take the bus.',
        clue: '“However” turns from the train’s good point to its bad point.',
      },
    ],
  },
  {
    id: 'night-visitor',
    title: 'A visitor at night',
    sentences: [
      {
        text: 'One night, Omar heard a strange noise at his door.',
        clue: '“One night” is a common way to start a story.',
      },
      {
        text: 'He opened it and saw a small, wet cat.',
        clue: '“He” is Omar, and “it” is the door.',
      },
      {
        text: 'The animal looked hungry, so he gave it some fish.',
        clue: '“The animal” is another way to say the cat.',
      },
      {
        text: 'After this meal, it fell asleep on his sofa.',
        clue: '“This meal” means the fish.',
      },
    ],
  },
  {
    id: 'butterfly',
    title: 'The life of a butterfly',
    sentences: [
      {
        text: 'A butterfly begins its life as a tiny egg.',
        clue: '“Begins” shows the first stage.',
      },
      {
        text: 'Out of this egg comes a hungry caterpillar.',
        clue: '“This egg” points back to “a tiny egg”.',
      },
      {
        text: 'When it has eaten enough, the caterpillar forms a hard case.',
        clue: '“A caterpillar” becomes “the caterpillar” the second time.',
      },
      {
        text: 'Finally, the case opens and the adult flies away.',
        clue: '“Finally” shows the last stage, and we already know “the case”.',
      },
    ],
  },
  {
    id: 'late-for-work',
    title: 'Late for work',
    sentences: [
      {
        text: 'Yesterday morning, Ben’s alarm clock did not ring.',
        clue: 'This names Ben and gives the cause of everything else.',
      },
      {
        text: 'As a result, he woke up late and missed his train.',
        clue: '“As a result” links the silent alarm to waking up late.',
      },
      {
        text: 'He caught the next one and ran to his office.',
        clue: '“The next one” means the next train.',
      },
      {
        text: 'It was locked, because yesterday was a holiday!',
        clue: '“It” means the office. The surprise comes last.',
      },
    ],
  },
  {
    id: 'why-i-cycle',
    title: 'Why I cycle',
    sentences: [
      {
        text: 'I cycle to work for two reasons.',
        clue: 'This is the topic sentence. It promises two reasons.',
      },
      {
        text: 'The first is that it keeps me fit.',
        clue: '“The first” means the first reason.',
      },
      {
        text: 'The second is that it saves me a lot of money.',
        clue: '“The second” must follow “the first”.',
      },
      {
        text: 'With that money, I am going to buy a better bike.',
        clue: '“That money” points back to the money that is saved.',
      },
    ],
  },
  {
    id: 'two-sisters',
    title: 'Two sisters',
    sentences: [
      {
        text: 'My two sisters have very different hobbies.',
        clue: 'This general sentence comes before the details.',
      },
      {
        text: 'The older one, Ana, loves reading quietly.',
        clue: '“The older one” means one of the two sisters.',
      },
      {
        text: 'The younger one, in contrast, plays the drums.',
        clue: '“In contrast” needs a different hobby just before it.',
      },
      {
        text: 'They are so loud that Ana takes her books to the park.',
        clue: '“They” means the drums.',
      },
    ],
  },
  {
    id: 'tomatoes',
    title: 'Too many tomatoes',
    sentences: [
      {
        text: 'In March, Mr Lee planted some tomato seeds.',
        clue: 'March is the earliest time, and this sentence names Mr Lee.',
      },
      {
        text: 'Two months later, they had grown into tall plants.',
        clue: '“Two months later” counts from March, and “they” means the seeds.',
      },
      {
        text: 'By August, these plants had more fruit than he could eat.',
        clue: '“These plants” points back to “tall plants”.',
      },
      {
        text: 'So he gave the rest to his neighbours.',
        clue: '“The rest” is the fruit that he could not eat.',
      },
    ],
  },
  {
    id: 'wrong-size',
    title: 'The wrong size',
    sentences: [
      {
        text: 'Last month I ordered a jacket online.',
        clue: 'This says “a jacket”. We use “a” for something new.',
      },
      {
        text: 'When it arrived, it was much too small.',
        clue: '“It” means the jacket. This is the problem.',
      },
      {
        text: 'I sent it back and asked for a bigger one.',
        clue: 'The solution follows the problem: “bigger” answers “too small”.',
      },
      {
        text: 'Luckily, the new jacket fits perfectly.',
        clue: '“The new jacket” is the bigger one.',
      },
    ],
  },
  {
    id: 'cleaner-beach',
    title: 'A cleaner beach',
    sentences: [
      {
        text: 'Our beach used to be covered in rubbish.',
        clue: '“Used to” describes how things were at the start.',
      },
      {
        text: 'To solve this problem, some students started a club.',
        clue: '“This problem” means the rubbish.',
      },
      {
        text: 'Its members now come to clean the sand every Saturday.',
        clue: '“Its members” means the members of the club.',
      },
      {
        text: 'Thanks to these weekly visits, the beach is beautiful again.',
        clue: '“These weekly visits” points back to “every Saturday”.',
      },
    ],
  },
];
