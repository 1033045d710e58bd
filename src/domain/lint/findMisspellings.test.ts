import { getDiagnostics, getFlaggedTexts } from '../../../test/support/lintResults';

describe('the spelling rule', () => {
  it('gives the exact range of a misspelling after emoji', () => {
    expect(getDiagnostics('spelling', 'We won 🎉🎉 and I will recieve a medal.')).toEqual([
      {
        ruleId: 'spelling',
        startIndex: 23,
        endIndex: 30,
        message: 'Check the spelling. This word is not in the dictionary.',
      },
    ]);
  });

  it.each([
    ['They dont agree.', 'dont'],
    ['We cant go.', 'cant'],
    ['Now Im ready.', 'Im'],
    ['It rains. Becuase of that, we stay in.', 'Becuase'],
    ['Nowdays we drive.', 'Nowdays'],
    ['It is well-knwon.', 'well-knwon'],
    ['It is the goverment’s plan.', 'goverment’s'],
    ['thegovernmentshouldinvestinpublictransport', 'thegovernmentshouldinvestinpublictransport'],
  ])('flags the mistake in %j', (text, expectedWord) => {
    expect(getFlaggedTexts('spelling', text)).toEqual([expectedWord]);
  });

  it.each(['i', 'i’m', 'english', 'monday'])('asks for a capital letter in %s', (text) => {
    expect(getDiagnostics('spelling', text)).toMatchObject([
      { message: 'Check the spelling. This word may need a capital letter.' },
    ]);
  });

  it.each([
    ['typographic apostrophes', 'My sister’s friend doesn’t drive.'],
    ['straight apostrophes', "My sister's friend doesn't drive."],
    ['British spellings', 'My neighbour organised a colourful programme.'],
    ['American spellings', 'My neighbor organized a colorful program.'],
    ['names', 'I met Adaeze Okafor in Enugu.'],
    ['names that start a sentence', 'Okafor left. Rao stayed. Priya’s sister came. Minh ran.'],
    ['acronyms and brands', 'UNHCR helps NGOs with iPhones.'],
    ['addresses', 'Write to ana.slva@exmple.com or see https://exmple.com/abt and exmple.org.'],
    ['tokens with digits', 'In the 21st century, covid-19 changed 5g and mp3 sales.'],
    ['abbreviations', 'It is approx. 5 km, e.g. by 9 a.m., etc.'],
    ['compounds and prefixes', 'My co-worker is a well-known, eco-friendly non-smoker.'],
    ['accents', 'The naïve café owner read my résumé.'],
    ['other alphabets', 'We say спасибо or 谢谢.'],
    ['recent words', 'Influencers discuss cyberbullying in their apps.'],
  ])('does not flag %s', (_name, text) => {
    expect(getFlaggedTexts('spelling', text)).toEqual([]);
  });

  it('does not flag a first word that is a name elsewhere in the text', () => {
    expect(getFlaggedTexts('spelling', 'Marek is kind. I like Marek.')).toEqual([]);
  });

  it('does not flag a first word that is in the question', () => {
    expect(
      getFlaggedTexts('spelling', 'Marek is kind.', { promptText: 'Describe Marek.' }),
    ).toEqual([]);
  });

  it('does not flag personal words, in any case or as possessives', () => {
    expect(
      getFlaggedTexts('spelling', 'I love jollof and jollof’s smell.', {
        personalWords: ['Jollof'],
      }),
    ).toEqual([]);
  });
});
