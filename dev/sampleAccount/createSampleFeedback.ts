import compact from 'lodash/compact';

import { findTask } from '../../src/content/tasks';
import type {
  CorrectionCategory,
  CorrectionType,
  ProposedCorrection,
} from '../../src/domain/correction';
import type { Essay } from '../../src/domain/essay';
import { EXAM_FORMATS, getCriterionLabel } from '../../src/domain/examModes';
import type { Feedback } from '../../src/domain/feedback';
import { locateCorrections } from '../../src/domain/locateCorrections';
import { estimateBand } from '../../src/domain/scoring/bands';
import { describeLengthWeakness } from '../../src/domain/scoring/lengthWeakness';
import { calculateOverallScore } from '../../src/domain/scoring/overallScore';
import { SKILLS, type Skill } from '../../src/domain/skills';
import type { SampleMistake, SampleVersion } from './sampleEssay';

const MIN_STRONG_SCORE = 65;

const COMMENTS: Record<Skill, { strong: string; weak: string }> = {
  content: {
    strong: 'You answer the question and support your main ideas.',
    weak: 'You answer the question, but your ideas need more detail.',
  },
  structure: {
    strong: 'Each paragraph has one purpose, and the order is easy to follow.',
    weak: 'The order is clear, but the links between ideas are simple.',
  },
  vocabulary: {
    strong: 'You use a good range of words, with only a few slips.',
    weak: 'Your meaning is clear, but you rely on common words.',
  },
  grammar: {
    strong: 'Most sentences are correct, including some complex ones.',
    weak: 'Small mistakes are frequent, although they do not hide your meaning.',
  },
  style: {
    strong: 'Your tone suits the task, and your sentences vary in length.',
    weak: 'Your tone suits the task, but many sentences have the same pattern.',
  },
};

/** Every other category is grammar. */
const TYPES_BY_CATEGORY: Partial<Record<CorrectionCategory, CorrectionType>> = {
  spelling: 'spelling',
  'word-choice': 'vocabulary',
  register: 'style',
  wordiness: 'style',
};

export function createSampleFeedback(essay: Essay, version: SampleVersion): Feedback {
  const { mode, body } = essay;
  const id = `${essay.id}-feedback`;
  const criteria = SKILLS.map((skill) => ({
    skill,
    name: getCriterionLabel(mode, skill),
    weight: EXAM_FORMATS[mode].weights[skill],
    score: version.scores[skill],
    comment: COMMENTS[skill][version.scores[skill] >= MIN_STRONG_SCORE ? 'strong' : 'weak'],
  }));
  const overall = calculateOverallScore(criteria);
  const wordRange = findTask(essay.taskId) ?? EXAM_FORMATS[mode].wordRange;
  const corrections = locateCorrections(body, version.mistakes.map(proposeCorrection));
  return {
    id,
    overall,
    bandEstimate: estimateBand(mode, overall),
    criteria,
    strengths: [version.strength],
    weaknesses: compact([
      describeLengthWeakness(mode, essay.wordCount, wordRange),
      version.weakness,
    ]),
    suggestions: [version.suggestion],
    corrections: corrections.map((correction, index) => ({ ...correction, id: `${id}-${index}` })),
    createdAt: essay.updatedAt,
  };
}

function proposeCorrection([category, quote, fix, explanation]: SampleMistake): ProposedCorrection {
  const parts = quote.split(/[[\]]/);
  const type = TYPES_BY_CATEGORY[category] ?? 'grammar';
  return { type, category, original: parts[1] ?? '', fix, explanation, sentence: parts.join('') };
}
