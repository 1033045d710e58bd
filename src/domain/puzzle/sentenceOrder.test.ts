import times from 'lodash/times';

import {
  countCorrectPositions,
  isCorrectOrder,
  moveSentence,
  shuffleSentences,
} from './sentenceOrder';

const [A, B, C, D] = ['A', 'B', 'C', 'D'].map((text) => ({ text, clue: '' }));
const PUZZLE = { id: 'letters', title: 'Letters', sentences: [A, B, C, D] };

describe('shuffleSentences', () => {
  it('keeps every sentence once', () => {
    const texts = shuffleSentences(PUZZLE).map((sentence) => sentence.text);

    expect(texts.sort()).toEqual(['A', 'B', 'C', 'D']);
  });

  it('never returns the correct order', () => {
    expect(times(1000, () => shuffleSentences(PUZZLE))).not.toContainEqual([A, B, C, D]);
  });
});

describe('moveSentence', () => {
  it('moves a sentence down', () => {
    expect(moveSentence([A, B, C, D], 0, 2)).toEqual([B, C, A, D]);
  });

  it('moves a sentence up', () => {
    expect(moveSentence([A, B, C, D], 3, 0)).toEqual([D, A, B, C]);
  });
});

describe('countCorrectPositions', () => {
  it('counts the sentences at their own index', () => {
    expect(countCorrectPositions(PUZZLE, [A, C, B, D])).toBe(2);
  });
});

describe('isCorrectOrder', () => {
  it('accepts the correct order', () => {
    expect(isCorrectOrder(PUZZLE, [A, B, C, D])).toBe(true);
  });

  it('rejects one swapped pair', () => {
    expect(isCorrectOrder(PUZZLE, [A, B, D, C])).toBe(false);
  });
});
