import { SKILLS } from '../../src/domain/skills';
import { evaluateEssays, formatEvaluation } from './evaluateEssays';

const ESSAY = { id: 'a', prompt: 'Letters', text: 'I recieve letters.', overall: 3 };

function buildAssessment(score, misspellings = []) {
  return {
    criteria: Object.fromEntries(SKILLS.map((skill) => [skill, { score, comment: 'Fine.' }])),
    strengths: [],
    weaknesses: [],
    suggestions: [],
    corrections: misspellings.map((original) => ({
      type: 'spelling',
      category: 'spelling',
      original,
      fix: 'receive',
      explanation: '',
      sentence: ESSAY.text,
    })),
  };
}

async function reportOutputs(outputs) {
  const essays = outputs.map(() => ESSAY);
  return formatEvaluation(
    await evaluateEssays(essays, { assessEssay: async () => outputs.shift() }),
  );
}

it('compares scores at the nearest half point of the corpus scale', async () => {
  expect(await reportOutputs([buildAssessment(66)])).toContain('Bias (model - human)      0.500');
});

it('counts invalid output and continues', async () => {
  expect(await reportOutputs([buildAssessment(140), buildAssessment(60)])).toContain(
    'Invalid output            50.0% (1 of 2)',
  );
});

it('counts corrections whose text is not in the essay', async () => {
  expect(await reportOutputs([buildAssessment(60, ['recieve', 'receeve'])])).toContain(
    'Invented corrections      50.0% (1 of 2)',
  );
});
