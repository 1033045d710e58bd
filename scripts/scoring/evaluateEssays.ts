import sumBy from 'lodash/sumBy';

import { createFeedback } from '../../functions/src/analysis/createFeedback';
import { MODEL_TIMEOUT_MS } from '../../functions/src/context';
import type { ModelClient } from '../../functions/src/model/modelClient';
import { ServerError } from '../../functions/src/serverError';
import { createQuoteFinder } from '../../src/domain/scoring/quoteFinder';
import { calculateAgreement } from './agreement';
import { buildAssessmentRequest, convertToCorpusScale, type ScoredEssay } from './scoredEssay';

interface EssayResult {
  essay: ScoredEssay;
  /** The app's score, from 0 to 100. */
  overall: number;
  proposedCorrectionCount: number;
  inventedCorrectionCount: number;
}

interface Evaluation {
  results: EssayResult[];
  failures: { essay: ScoredEssay; error: ServerError }[];
}

/** Analyses one essay at a time, which stays within a hosted model's rate limits. */
export async function evaluateEssays(
  essays: ScoredEssay[],
  modelClient: ModelClient,
): Promise<Evaluation> {
  const evaluation: Evaluation = { results: [], failures: [] };
  for (const essay of essays) {
    try {
      evaluation.results.push(await evaluateEssay(essay, modelClient));
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      evaluation.failures.push({ essay, error });
    }
  }
  return evaluation;
}

async function evaluateEssay(essay: ScoredEssay, modelClient: ModelClient): Promise<EssayResult> {
  const { feedback, proposedCorrections } = await createFeedback(
    { modelClient, modelTimeoutMs: MODEL_TIMEOUT_MS, getNow: Date.now },
    'evaluation',
    buildAssessmentRequest(essay),
  );
  const findQuote = createQuoteFinder(essay.text);
  return {
    essay,
    overall: feedback.overall,
    proposedCorrectionCount: proposedCorrections.length,
    inventedCorrectionCount: proposedCorrections.filter(
      ({ original }) => findQuote(original).length === 0,
    ).length,
  };
}

export function formatEvaluation({ results, failures }: Evaluation): string {
  const essayCount = results.length + failures.length;
  const invalidCount = failures.filter(
    ({ error }) => error.details.reason === 'model-invalid-output',
  ).length;
  const agreement = calculateAgreement(
    results.map(({ essay, overall }) => ({
      human: essay.overall,
      predicted: convertToCorpusScale(overall),
    })),
  );
  return [
    `Essays scored             ${results.length} of ${essayCount}`,
    `Quadratic weighted kappa  ${formatStatistic(agreement.quadraticWeightedKappa)}`,
    `Pearson                   ${formatStatistic(agreement.pearson)}`,
    `Bias (model - human)      ${formatStatistic(agreement.bias)}`,
    `Invalid output            ${formatShare(invalidCount, essayCount)}`,
    `Other failures            ${formatShare(failures.length - invalidCount, essayCount)}`,
    `Invented corrections      ${formatShare(sumBy(results, 'inventedCorrectionCount'), sumBy(results, 'proposedCorrectionCount'))}`,
  ].join('\n');
}

function formatStatistic(value: number): string {
  return Number.isNaN(value) ? 'undefined' : value.toFixed(3);
}

function formatShare(count: number, total: number): string {
  return `${(total > 0 ? (count / total) * 100 : 0).toFixed(1)}% (${count} of ${total})`;
}
