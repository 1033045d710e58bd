import { findUsage } from './findUsage';

it('marks an inflected form in its own sentence', () => {
  expect(findUsage('It rained. She studies law. He does not.', 'study')).toEqual({
    before: 'She ',
    marked: 'studies',
    after: ' law.',
  });
});

it('does not match inside a longer word', () => {
  expect(findUsage('I did my homework.', 'work')).toBeUndefined();
});

it('shortens a run-on sentence', () => {
  expect(findUsage(`A garden${' and so on'.repeat(100)}`, 'garden').after).toMatch(/^( \w+){29}…$/);
});
