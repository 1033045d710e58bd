import { loadDictionary } from '../../content/dictionary';
import { isKnownWord } from './dictionary';

describe('isKnownWord', () => {
  it.each(['a', 'zygote', 'COLOUR', 'london', 'Doesn’t', 'teacher’s', 'pre-war', 'constructor'])(
    'knows %s',
    (word) => {
      expect(isKnownWord(word, loadDictionary())).toBe(true);
    },
  );

  it.each(['', 'grovv', 'environ-ment', 'well-', '__proto__'])('does not know %j', (word) => {
    expect(isKnownWord(word, loadDictionary())).toBe(false);
  });
});
