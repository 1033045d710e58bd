import { searchBank } from './searchBank';

const ENTRIES = [
  { word: 'homework', count: 2 },
  { word: 'study', count: 3 },
  { word: 'work', count: 5 },
  { word: 'workshop', count: 1 },
];

it.each([
  ['lists the words used at least twice', '', ['homework', 'study', 'work']],
  ['puts a word that starts with the query first', 'work', ['work', 'homework']],
  ['ignores case and surrounding spaces', '\u00A0STUD ', ['study']],
  ['finds a word by an inflected form', 'studies', ['study']],
  ['treats punctuation as text', '.*', []],
])('%s', (_title, query, expectedWords) => {
  expect(searchBank(ENTRIES, query).map(({ word }) => word)).toEqual(expectedWords);
});
