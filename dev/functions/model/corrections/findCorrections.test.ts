import '../../../../test/support/loadHarperOutsideJest';

import { locateCorrections } from '../../../../src/domain/locateCorrections';
import { findCorrections } from './findCorrections';

async function correctText(body) {
  return locateCorrections(body, await findCorrections(body));
}

it.each([
  ['She ate a apple.', 'a', 'an', 'articles'],
  ['Walking is good way to relax.', 'good', 'a good', 'articles'],
  ['Many people is worried.', 'is', 'are', 'agreement'],
  ['My brother study law.', 'study', 'studies', 'agreement'],
  ['Everyone have a phone.', 'have', 'has', 'agreement'],
  ['The price of tickets are high.', 'are', 'is', 'agreement'],
  ['There is many problems.', 'is', 'are', 'agreement'],
  ['I need this things.', 'this', 'these', 'agreement'],
  ["I didn't went there.", 'went', 'go', 'tense'],
  ['We must to learn.', 'must to', 'must', 'verb-form'],
  ['She can sings.', 'sings', 'sing', 'verb-form'],
  ['So i am agree with you.', 'i am agree', 'I agree', 'verb-form'],
  ['I look forward to hear from you.', 'hear', 'hearing', 'verb-form'],
  ['It depends of the price.', 'of', 'on', 'prepositions'],
  ['We need more informations.', 'informations', 'information', 'plurals'],
  ['I have two reason for this.', 'reason', 'reasons', 'plurals'],
  ['It is more easy to walk.', 'more easy', 'easier', 'word-form'],
  ['I walk because is good for me.', 'is', 'it is', 'sentence-structure'],
  ['In conclusion we agree.', 'In conclusion', 'In conclusion,', 'punctuation'],
  ['We protect the enviroment.', 'enviroment', 'environment', 'spelling'],
  ['We saw the the sea.', 'the the', 'the', 'repetition'],
  ['We are gonna win.', 'gonna', 'going to', 'register'],
])('corrects "%s"', async (body, original, fix, category) => {
  expect(await correctText(body)).toMatchObject([{ original, fix, category }]);
});

it.each([
  'My neighbour organised a colourful programme.',
  'My neighbor organized a colorful program.',
  'We bought apples, pears and plums.',
  'One of the students is absent.',
  'Does everyone have a pen?',
  'They do all they can to help.',
  'She had many job offers.',
  'I wonder how much students learn.',
  'This means that it works.',
  'We have to leave.',
])('leaves "%s" alone', async (body) => {
  expect(await correctText(body)).toEqual([]);
});

it('locates a harper.js lint after emoji', async () => {
  expect(await correctText('We won 🎉🎉 and I got a award.')).toMatchObject([
    { startIndex: 22, endIndex: 23 },
  ]);
});

it('marks the wrong use of a word, not an earlier correct one', async () => {
  expect(await correctText('Buses are slow, but the price of taxis are high.')).toMatchObject([
    { startIndex: 39 },
  ]);
});

it('reads curly apostrophes and non-breaking spaces like plain ones', async () => {
  expect(await correctText('My\u00A0sister don’t drive.')).toMatchObject([
    { original: 'don’t', fix: "doesn't" },
  ]);
});

it('reads a CRLF blank line as a paragraph break', async () => {
  const body =
    'My plans\r\n\r\nwhen I am older, I will study law at a good university in the city.';

  expect(await correctText(body)).toMatchObject([{ original: 'when', fix: 'When' }]);
});

it('reports a lower-case name with a curly apostrophe as capitalisation', async () => {
  expect(await correctText('I like churchill’s idea.')).toMatchObject([
    { category: 'capitalisation' },
  ]);
});

it('explains a missing double letter', async () => {
  expect(await correctText('It is only the begining.')).toMatchObject([
    { explanation: '“beginning” has a double “n”.' },
  ]);
});

it('proposes nothing that is too long for a correction', async () => {
  expect(await correctText(`It was ${'x'.repeat(3000)} , then.`)).toEqual([]);
});
