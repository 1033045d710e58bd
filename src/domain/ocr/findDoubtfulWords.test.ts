import { loadDictionary } from '../../content/dictionary';
import { findDoubtfulWords } from './findDoubtfulWords';

it.each([
  ['Modem cities grovv.', ['grovv']],
  ['| love my c1ty and 0ur park', ['|', 'c1ty', '0ur']],
  ['In the 1990s, CO2 rose by 5kg on the 21st.', []],
])('marks the doubtful words of "%s"', (text, expectedWords) => {
  const ranges = findDoubtfulWords(text, loadDictionary());

  expect(ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))).toEqual(
    expectedWords,
  );
});
