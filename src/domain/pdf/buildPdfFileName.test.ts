import { buildPdfFileName } from './buildPdfFileName';

it.each([
  ['Free public transport', 'Free public transport - feedback.pdf'],
  ['Cats & dogs <draft two>', 'Cats & dogs draft two - feedback.pdf'],
  ['Work/life: a balance? [v2]', 'Work life a balance v2 - feedback.pdf'],
  ['../../notes', 'notes - feedback.pdf'],
  ['مدينتي', 'مدينتي - feedback.pdf'],
  ['', 'Essay - feedback.pdf'],
  ['???', 'Essay - feedback.pdf'],
])('names the PDF of %j %j', (title, expected) => {
  expect(buildPdfFileName(title)).toBe(expected);
});

it('shortens a long title between characters', () => {
  expect(buildPdfFileName('🎉'.repeat(100))).toBe(`${'🎉'.repeat(55)} - feedback.pdf`);
});
