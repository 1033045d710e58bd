import { buildRevisedEssay } from '../../../test/fixtures/markedEssays';
import { buildWhyQuestion, listStarterQuestions } from './suggestedQuestions';

it('asks about the weakest criterion that counts towards the score', () => {
  expect(listStarterQuestions(buildRevisedEssay().feedback)[0].message).toBe(
    'Why is “Coherence and cohesion” my weakest score, and how can I raise it?',
  );
});

it('asks about a removal when the fix is empty', () => {
  expect(buildWhyQuestion({ original: 'about ', fix: '', sentence: 'We discuss about it.' })).toBe(
    'Why should I remove “about” here? “We discuss about it.”',
  );
});

it('fits a question about the longest correction in one message', () => {
  const correction = {
    original: 'a'.repeat(1000),
    fix: 'b'.repeat(1000),
    sentence: 'c'.repeat(2000),
  };

  expect(buildWhyQuestion(correction).length).toBeLessThanOrEqual(2000);
});
