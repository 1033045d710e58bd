import { describeSolvedCount, selectNextPuzzle, suggestDifficulty } from './puzzleSelection';

const PUZZLES = {
  easy: [{ id: 'easy-1' }, { id: 'easy-2' }, { id: 'easy-3' }],
  medium: [{ id: 'medium-1' }],
  hard: [{ id: 'hard-1' }],
};

/** Each play is `[puzzleId, outcome]`, oldest first. */
function createResults(...plays) {
  return plays.map(([puzzleId, outcome], index) => ({
    puzzleId,
    isSolved: outcome === 'solved',
    createdAt: index + 1,
  }));
}

const EASY_SOLVED_PLAYS = [
  ['easy-2', 'solved'],
  ['easy-1', 'solved'],
  ['easy-3', 'solved'],
];

describe('selectNextPuzzle', () => {
  it('starts with the first puzzle', () => {
    expect(selectNextPuzzle(PUZZLES.easy, []).id).toBe('easy-1');
  });

  it('prefers a new puzzle to a failed one', () => {
    const results = createResults(['easy-1', 'failed'], ['easy-2', 'solved']);

    expect(selectNextPuzzle(PUZZLES.easy, results).id).toBe('easy-3');
  });

  it('prefers a failed puzzle to a solved one', () => {
    const results = createResults(['easy-1', 'solved'], ['easy-2', 'failed'], ['easy-3', 'solved']);

    expect(selectNextPuzzle(PUZZLES.easy, results).id).toBe('easy-2');
  });

  it('does not repeat the latest puzzle', () => {
    const results = createResults(['easy-1', 'solved'], ['easy-2', 'solved'], ['easy-3', 'failed']);

    expect(selectNextPuzzle(PUZZLES.easy, results).id).toBe('easy-1');
  });

  it('returns the puzzle played longest ago when all are solved', () => {
    expect(selectNextPuzzle(PUZZLES.easy, createResults(...EASY_SOLVED_PLAYS)).id).toBe('easy-2');
  });
});

describe('describeSolvedCount', () => {
  it('counts a puzzle that was solved twice once', () => {
    const results = createResults(['easy-1', 'solved'], ['easy-1', 'solved'], ['easy-2', 'failed']);

    expect(describeSolvedCount(PUZZLES.easy, results)).toBe('1 of 3 solved');
  });
});

describe('suggestDifficulty', () => {
  it('starts with easy', () => {
    expect(suggestDifficulty(PUZZLES, [])).toBe('easy');
  });

  it('returns the difficulty played last', () => {
    const results = createResults(['easy-1', 'solved'], ['hard-1', 'failed']);

    expect(suggestDifficulty(PUZZLES, results)).toBe('hard');
  });

  it('skips a completed difficulty', () => {
    expect(suggestDifficulty(PUZZLES, createResults(...EASY_SOLVED_PLAYS))).toBe('medium');
  });
});
