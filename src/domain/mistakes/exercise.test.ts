import { buildMarkedEssay } from '../../../test/fixtures/markedEssay';
import { createExercise } from './exercise';
import { isAnswerCorrect } from './isAnswerCorrect';
import { createCards } from './mistakeCard';

function buildExercise(markedText: string) {
  const essay = buildMarkedEssay(markedText);
  return createExercise(createCards(essay)[0], essay);
}

describe('createExercise', () => {
  it('marks the corrected occurrence of a repeated word', () => {
    expect(buildExercise('It is late. I arrive in Paris [in>on] Monday.').excerpt).toEqual({
      before: 'I arrive in Paris ',
      marked: 'in',
      after: ' Monday.',
    });
  });

  it.each([
    ['I love [the>] nature.', 'the nature', 'nature'],
    ['I love [the >]nature.', 'the nature', 'nature'],
    ['We returned [back>].', 'returned back', 'returned'],
    ['I think[,>] that it works.', 'think,', 'think'],
  ])('gives the deletion in "%s" a word to type', (markedText, marked, answer) => {
    expect(buildExercise(markedText)).toMatchObject({ excerpt: { marked }, answer });
  });
});

describe('isAnswerCorrect', () => {
  it.each([
    ['the fix', 'Some [people is>people are] kind.', 'people are'],
    ['other case and spacing', 'Some [people is>people are] kind.', '\uFEFF People\u00A0 ARE '],
    ['the replaced word alone', 'Some [people is>people are] kind.', 'are'],
    ['the whole sentence', 'Some [people is>people are] kind.', 'Some people are kind.'],
    ['an extra full stop', 'Some [people is>people are] kind.', 'people are. '],
    ['a curly apostrophe', "They [dont>don't] agree.", 'don’t'],
    ['a decomposed accent', 'A [caffe>café] opened.', 'cafe\u0301'],
    ['a corrected capital', 'I speak [english>English].', 'English'],
    ['the capitalised word alone', 'I think [i am>I am] late.', 'I'],
    ['an added comma', '[However>However,] it works.', 'however,'],
  ])('accepts %s', (_title, markedText, typedAnswer) => {
    expect(isAnswerCorrect(buildExercise(markedText), typedAnswer)).toBe(true);
  });

  it.each([
    ['the mistake itself', 'Some [people is>people are] kind.', 'people is'],
    ['an unchanged word', 'Some [people is>people are] kind.', 'people'],
    ['a list of guesses', 'I arrive [in>on] Monday.', 'at on by'],
    ['a missing capital', 'I speak [english>English].', 'english'],
    ['a capital in another word', 'If [i>I] go, call me.', 'If i go'],
    ['a missing comma', '[However>However,] it works.', 'However'],
    ['a last word that should be deleted', 'We [returned back>returned].', 'We returned back.'],
    ['the unchanged sentence', 'I love [the>] nature.', 'I love the nature.'],
    ['a word that should be deleted', 'I love [the>] nature.', 'the nature'],
  ])('rejects %s', (_title, markedText, typedAnswer) => {
    expect(isAnswerCorrect(buildExercise(markedText), typedAnswer)).toBe(false);
  });
});
