import { idSchema } from '../../domain/primitives';
import { PUZZLES } from '.';

const ALL_PUZZLES = Object.values(PUZZLES).flat();
const ALL_SENTENCES = ALL_PUZZLES.flatMap((puzzle) => puzzle.sentences);

describe('PUZZLES', () => {
  it.each(['easy', 'medium', 'hard'])('has 12 %s puzzles', (difficulty) => {
    expect(PUZZLES[difficulty]).toHaveLength(12);
  });

  it.each([
    ['easy', [4]],
    ['medium', [5, 6]],
    ['hard', [7, 8]],
  ])('gives %s puzzles %j sentences', (difficulty, expectedCounts) => {
    const sentenceCounts = PUZZLES[difficulty].map((puzzle) => puzzle.sentences.length);

    expect(new Set(sentenceCounts)).toEqual(new Set(expectedCounts));
  });

  it.each(['id', 'title'])('gives each puzzle its own %s', (field) => {
    expect(new Set(ALL_PUZZLES.map((puzzle) => puzzle[field])).size).toBe(36);
  });

  it('has only ids that a result can store', () => {
    expect(ALL_PUZZLES.filter(({ id }) => !idSchema.safeParse(id).success)).toEqual([]);
  });

  it('repeats no sentence', () => {
    const texts = ALL_SENTENCES.map((sentence) => sentence.text);

    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });

  it('gives every sentence a clue', () => {
    expect(ALL_SENTENCES.filter(({ clue }) => clue.trim() === '')).toEqual([]);
  });

  it('keeps every sentence within 80 characters, for small phones', () => {
    expect(ALL_SENTENCES.filter(({ text }) => text.length > 80)).toEqual([]);
  });
});
