import compact from 'lodash/compact';

import type { ProposedCorrection } from '../../../src/domain/correction';
import { EXAM_FORMATS, getCriterionLabel } from '../../../src/domain/examModes';
import type { Feedback } from '../../../src/domain/feedback';
import { MAX_CORRECTIONS } from '../../../src/domain/limits';
import { locateCorrections } from '../../../src/domain/locateCorrections';
import { estimateBand } from '../../../src/domain/scoring/bands';
import { describeLengthWeakness } from '../../../src/domain/scoring/lengthWeakness';
import { calculateOverallScore } from '../../../src/domain/scoring/overallScore';
import { SKILLS } from '../../../src/domain/skills';
import { countWords } from '../../../src/domain/text/countWords';
import { callModel } from '../model/callModel';
import { assessmentSchema, type AssessmentRequest, type ModelClient } from '../model/modelClient';

const MAX_LIST_ITEMS = 10;

interface FeedbackDependencies {
  modelClient: ModelClient;
  modelTimeoutMs: number;
  getNow: () => number;
}

/**
 * The model scores each skill and proposes corrections. Code computes the overall score, the band
 * and the length weakness, and keeps only the corrections that occur in the essay.
 */
export async function createFeedback(
  { modelClient, modelTimeoutMs, getNow }: FeedbackDependencies,
  feedbackId: string,
  request: AssessmentRequest,
): Promise<{ feedback: Feedback; proposedCorrections: ProposedCorrection[] }> {
  const { mode, body, wordRange = EXAM_FORMATS[mode].wordRange } = request;
  const assessment = await callModel(
    (signal) => modelClient.assessEssay({ ...request, wordRange }, signal),
    assessmentSchema,
    modelTimeoutMs,
  );

  const criteria = SKILLS.map((skill) => ({
    skill,
    name: getCriterionLabel(mode, skill),
    weight: EXAM_FORMATS[mode].weights[skill],
    ...assessment.criteria[skill],
  }));
  const overall = calculateOverallScore(criteria);
  const lengthWeakness = describeLengthWeakness(mode, countWords(body), wordRange);

  const feedback: Feedback = {
    id: feedbackId,
    overall,
    bandEstimate: estimateBand(mode, overall),
    criteria,
    strengths: assessment.strengths.slice(0, MAX_LIST_ITEMS),
    weaknesses: compact([lengthWeakness, ...assessment.weaknesses]).slice(0, MAX_LIST_ITEMS),
    suggestions: assessment.suggestions.slice(0, MAX_LIST_ITEMS),
    corrections: locateCorrections(body, assessment.corrections)
      .slice(0, MAX_CORRECTIONS)
      .map((correction, index) => ({ ...correction, id: `${feedbackId}-${index}` })),
    createdAt: getNow(),
  };
  return { feedback, proposedCorrections: assessment.corrections };
}
