import { defineWord } from './defineWord';

it('gives the most common sense, without its examples', () => {
  expect(defineWord('car').entry).toEqual({
    partOfSpeech: 'noun',
    definition:
      'a motor vehicle with four wheels; usually propelled by an internal combustion engine',
    synonyms: ['auto', 'automobile', 'machine', 'motorcar'],
  });
});

it.each([
  ['think', 'verb'],
  ['school', 'noun'],
  ['important', 'adjective'],
  ['quickly', 'adverb'],
])('treats "%s" as its most common part of speech, %s', (word, partOfSpeech) => {
  expect(defineWord(word).entry.partOfSpeech).toBe(partOfSpeech);
});

it('defines an inflected form by its lemma', () => {
  expect(defineWord('cars').entry.synonyms).toContain('automobile');
});

it('has no entry for a word that does not exist', () => {
  expect(defineWord('blorptastic')).toEqual({ entry: null });
});

it('adds a second sense that is nearly as common', () => {
  expect(defineWord('benefit').entry.definition).toBe(
    'financial assistance in time of need. Also: something that aids or promotes well-being',
  );
});
