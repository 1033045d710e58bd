import type { SampleEssay, SampleQuestion } from './sampleEssay';

export const SAMPLE_DRAFT: SampleQuestion & { body: string } = {
  title: 'Should museums be free?',
  mode: 'ielts_t2',
  promptText:
    'Some people think that museums should be free for everyone. To what extent do you agree?',
  body: 'Museums protect the history of a country, but many families cannot afford to visit them. In my opinion, the goverment should pay for free entry, because',
};

export const INDEPENDENT_ESSAYS: SampleEssay[] = [
  {
    chainId: 'sample-first-job',
    title: 'My first job',
    mode: 'general',
    promptText: 'Describe your first job and what it taught you.',
    versions: [
      {
        daysAgo: 15,
        paragraphs: [
          'When I was seventeen, I found a summer job in a bakery near my home. I had to arrive to the shop at five in the morning, when the city was still dark. At first I was slow, and I often gave customers the wrong change.',
          'The owner was patient woman who had worked there for thirty years. She gave me a lot of advices, but one lesson was especially important: people remember how you treat them. When a customer complained, she listens carefully and never argued.',
          'By the end of the summer I could serve a long queue without help. I did not recieve much money, but the experience taught me to stay calm and to respect every kind of work.',
        ],
        scores: { content: 70, structure: 68, vocabulary: 61, grammar: 54, style: 66 },
        strength: 'Details such as the dark city and the wrong change bring the story to life.',
        weakness: 'The tense changes in the middle of one sentence.',
        suggestion: 'Describe one difficult customer, to show the lesson in action.',
        mistakes: [
          [
            'prepositions',
            'to [arrive to] the shop',
            'arrive at',
            'We arrive at a building, and in a city or country.',
          ],
          [
            'articles',
            'was [patient woman] who',
            'a patient woman',
            'A singular countable noun needs an article.',
          ],
          ['plurals', 'of [advices],', 'advice', '“Advice” is uncountable and has no plural.'],
          [
            'tense',
            'she [listens] carefully',
            'listened',
            'The rest of the sentence is in the past.',
          ],
          ['spelling', 'not [recieve] much', 'receive', 'After “c”, write “ei”.'],
        ],
      },
    ],
  },
  {
    chainId: 'sample-sleep',
    title: 'Why students need more sleep',
    mode: 'academic',
    promptText: 'Explain how sleep affects learning, and what universities could do about it.',
    versions: [
      {
        daysAgo: 5,
        paragraphs: [
          'Many students believe that studying late at night is the best way to prepare for an exam. However, the evidence suggest that this habit reduces their ability to learn.',
          'Sleep has two important functions. First, the brain organises new information during the night, so a student who sleeps well remembers more the next day. Second, sleep effects attention. A tired student may attend every lecture and still miss the main ideas. Due to the fact that these effects grow slowly, few students notice them.',
          'Universities could help by avoiding early exams and by teaching new students about importance of rest. Such changes would cost little, and they could improve both health and results.',
        ],
        scores: { content: 64, structure: 72, vocabulary: 64, grammar: 60, style: 62 },
        strength: 'Each paragraph has one clear purpose: problem, causes, solution.',
        weakness: 'You mention evidence but do not say where it comes from.',
        suggestion: 'Cite one study to support your second paragraph.',
        mistakes: [
          [
            'agreement',
            'the [evidence suggest] that',
            'evidence suggests',
            '“Evidence” is uncountable, so it takes a singular verb.',
          ],
          [
            'word-choice',
            'sleep [effects] attention',
            'affects',
            '“Affect” is the verb, and “effect” is the noun.',
          ],
          [
            'wordiness',
            '[Due to the fact that] these',
            'Because',
            'One word says the same as these five.',
          ],
          [
            'articles',
            'about [importance] of',
            'the importance',
            'Use “the” when “of” tells us which importance you mean.',
          ],
        ],
      },
    ],
  },
  {
    chainId: 'sample-phones',
    title: 'Phones in schools',
    mode: 'ielts_t2',
    promptText:
      'Some people believe that mobile phones should be banned in schools. To what extent do you agree or disagree?',
    versions: [
      {
        daysAgo: 2,
        paragraphs: [
          'Almost every teenager now carries a mobile phone, and many teachers want to ban these devices from schools. I agree that phones should stay out of the classroom, although I do not think that a complete ban is neccessary.',
          'The strongest argument is that phones damage attention. A student who receives a message during a lesson needs several minutes to concentrate again, and the number of messages are often enormous. When my old school introduced lockers for phones, teachers noticed that students asked more questions and finished their work more quickly. Phones can also harm friendships, because children who look at a screen during every break have less time to talk to each other.',
          'On the other hand, phones have real benefits. Parents want to contact their children after school, especially if they travel home alone. Technology can also support the education: for example, students can use a dictionary, record an experiment or do a research for a project. In poorer areas, where schools cannot afford computers, a phone may be the only way to reach the internet.',
          'For these reasons, the best solution is a clear rule rather than a total ban. Students should leave their phones in a safe place when they arrive, and teachers should decide when the devices are useful for a lesson.',
          'In conclusion, I believe that schools should limit phones during the day. This policy protects learning, and it also teaches young people to use technology in a responsible way.',
        ],
        scores: { content: 73, structure: 73, vocabulary: 67, grammar: 62, style: 68 },
        strength: 'You consider both sides and still keep one clear position.',
        weakness: 'You add articles to general and uncountable nouns that need none.',
        suggestion: 'Before you write “the” or “a”, ask whether you mean one particular thing.',
        mistakes: [
          ['spelling', 'is [neccessary]', 'necessary', '“Necessary” has one “c” and a double “s”.'],
          [
            'agreement',
            'of messages [are] often',
            'is',
            'The subject is “the number”, which is singular.',
          ],
          [
            'articles',
            'support [the education]',
            'education',
            'Use no article when you mean education in general.',
          ],
          [
            'articles',
            'do [a research] for',
            'research',
            '“Research” is uncountable, so it does not take “a”.',
          ],
        ],
      },
    ],
  },
  {
    chainId: 'sample-tourism',
    title: 'Tourism and local people',
    mode: 'ielts_t2',
    promptText:
      'Tourism is growing quickly in many cities. What problems does this cause, and how could they be solved?',
    versions: [
      {
        daysAgo: 0,
        paragraphs: [
          'Cheap flights have brought millions of visitors to cities that were once quiet. Although tourism creates jobs, it also makes daily life harder for local people. This essay examines two problems and suggests how governments could respond.',
          'The most serious problem is housing. Owners can earn more by renting flats to tourists than to families, so rents rise and young workers are forced to leave the centre. In my own city, the street where I grew up has lost its school and its bakery, because almost nobody lives there in winter. A second problem is damage to the enviroment. Crowds produce waste, and the traffic from coaches and cruise ships pollute the air.',
          'Fortunately, both problems can be managed. To protect housing, city councils should limit the number of nights for which a home can be rented to visitors. They could also introduce small tax on hotel rooms and invest the money in public transport and cleaner streets. In this way, tourists would contribute to the services that they use. Finally, advertising could encourage people to travel outside the summer season or to explore smaller towns, which would spread the benefits more fairly across the country.',
          'In conclusion, uncontrolled tourism raises rents and increases pollution. However, with sensible limits and a fair tax, a city can welcome its visitors without losing the community that made it attractive. The aim should not be to stop people from travelling, but to make sure that local residents share in the rewards.',
        ],
        scores: { content: 76, structure: 75, vocabulary: 72, grammar: 66, style: 73 },
        strength: 'Each solution matches a problem, and the example of your street is memorable.',
        weakness: 'A long subject still leads to the wrong verb form.',
        suggestion: 'Develop the second problem as fully as the first, with an example of its own.',
        mistakes: [
          ['spelling', 'to the [enviroment]', 'environment', 'There is an “n” before “-ment”.'],
          [
            'agreement',
            'ships [pollute] the air',
            'pollutes',
            'The subject is “the traffic”, which is singular.',
          ],
          [
            'articles',
            'introduce [small tax] on',
            'a small tax',
            'A singular countable noun needs an article.',
          ],
        ],
      },
    ],
  },
];
