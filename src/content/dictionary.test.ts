import { loadDictionary } from './dictionary';

function findUnsortedKeys(keys) {
  return keys.filter((key, index) => index > 0 && keys[index - 1] >= key);
}

describe('loadDictionary', () => {
  it('returns the same dictionary on every call', () => {
    expect(loadDictionary()).toBe(loadDictionary());
  });

  it('has unique keys in the order that binary search needs', () => {
    expect(findUnsortedKeys(loadDictionary().keys)).toEqual([]);
  });

  it('has proper nouns in the order of their keys', () => {
    expect(
      findUnsortedKeys(loadDictionary().properNouns.map((word) => word.toLowerCase())),
    ).toEqual([]);
  });

  it('has one frequency per key', () => {
    const { keys, frequencies } = loadDictionary();

    expect(frequencies).toHaveLength(keys.length);
  });

  it.each(['./dictionary.generated.json', 'wink-lemmatizer', 'stopword'])(
    'does not evaluate %s at import',
    (moduleName) => {
      const evaluateModule = jest.fn();

      jest.isolateModules(() => {
        jest.doMock(moduleName, evaluateModule);
        require('./dictionary');
        require('../domain/lint/lintText');
        require('../domain/vocabulary/countLemmas');
        jest.dontMock(moduleName);
      });

      expect(evaluateModule).not.toHaveBeenCalled();
    },
  );
});
