import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import zip from 'lodash/zip';

import type { Assessment, AssessmentRequest } from '../../../../functions/src/model/modelClient';
import { EXAM_FORMATS } from '../../../../src/domain/examModes';
import type { Skill } from '../../../../src/domain/skills';
import { findScoreCap, type ScoreCap } from './findScoreCap';
import { detectGenre } from './genre';
import { hasEnglishWords } from './isEnglishProse';
import { parseEssay, type ParsedEssay } from './parseEssay';
import type { Review } from './reviews/review';
import { reviewContent } from './reviews/reviewContent';
import { reviewGrammar } from './reviews/reviewGrammar';
import { reviewStructure } from './reviews/reviewStructure';
import { reviewStyle } from './reviews/reviewStyle';
import { reviewVocabulary } from './reviews/reviewVocabulary';
import { scoreSkill } from './scoreSkill';
import { GENRE_SUGGESTIONS } from './genreSuggestions';

interface ScoredReview extends Review {
  score: number;
  /** The overall points that this skill loses. */
  lostPoints: number;
}

const MAX_LIST_ITEMS = 5;

/** The scores at which CEFR levels C1, B2 and B1 start. */
const VERDICTS = [
  { minScore: 75, text: 'This is strong.' },
  { minScore: 59, text: 'This is good, with room to grow.' },
  { minScore: 42, text: 'This is developing.' },
  { minScore: 0, text: 'This needs more work.' },
];

const NO_WEAKNESS_FOUND =
  'The check found no clear weakness. It cannot judge how good your ideas are, so ask a reader too.';

export async function assessEssay(request: AssessmentRequest): Promise<Assessment> {
  const essay = await parseEssay(request);
  const reviews = {
    content: scoreReview('content', reviewContent(essay), essay),
    structure: scoreReview('structure', reviewStructure(essay), essay),
    vocabulary: scoreReview('vocabulary', reviewVocabulary(essay), essay),
    grammar: scoreReview('grammar', reviewGrammar(essay), essay),
    style: scoreReview('style', reviewStyle(essay), essay),
  };
  const scoreCap = findScoreCap(essay);
  return scoreCap
    ? buildCappedAssessment(essay, reviews, scoreCap)
    : buildAssessment(essay, reviews);
}

function scoreReview(skill: Skill, review: Review, essay: ParsedEssay): ScoredReview {
  const penalty = sumBy(review.observations, (observation) => observation.penalty ?? 0);
  const score = Math.max(scoreSkill(skill, essay) - penalty, 0);
  return {
    ...review,
    score,
    lostPoints: ((100 - score) * EXAM_FORMATS[essay.mode].weights[skill]) / 100,
  };
}

function buildAssessment(essay: ParsedEssay, reviews: Record<Skill, ScoredReview>): Assessment {
  const reviewsByScore = orderBy(Object.values(reviews), 'score', 'desc');
  const reviewsByLostPoints = orderBy(Object.values(reviews), 'lostPoints', 'desc');
  const weaknesses = interleaveTexts(reviewsByLostPoints, 'weakness').slice(0, MAX_LIST_ITEMS);
  return {
    criteria: mapValues(reviews, (review) => ({
      score: review.score,
      comment: formatComment(review),
    })),
    strengths: interleaveTexts(reviewsByScore, 'strength').slice(0, MAX_LIST_ITEMS),
    weaknesses: weaknesses.length > 0 ? weaknesses : [NO_WEAKNESS_FOUND],
    suggestions: [
      ...interleaveTexts(reviewsByLostPoints, 'suggestion'),
      ...GENRE_SUGGESTIONS[detectGenre(essay)],
    ].slice(0, MAX_LIST_ITEMS),
    corrections: essay.corrections,
  };
}

function formatComment({ score, evidence, observations }: ScoredReview): string {
  const verdict = VERDICTS.find(({ minScore }) => score >= minScore);
  const penalisedObservation = observations.find(({ penalty, weakness }) => penalty && weakness);
  return compact([verdict?.text, evidence, penalisedObservation?.weakness]).join(' ');
}

function buildCappedAssessment(
  essay: ParsedEssay,
  reviews: Record<Skill, ScoredReview>,
  scoreCap: ScoreCap,
): Assessment {
  return {
    criteria: {
      ...mapValues(reviews, ({ score }) => ({
        score: Math.min(score, scoreCap.maxLanguageScore),
        comment: scoreCap.languageComment,
      })),
      content: {
        score: Math.min(reviews.content.score, scoreCap.maxContentScore),
        comment: scoreCap.weakness,
      },
    },
    strengths: [],
    weaknesses: [scoreCap.weakness],
    suggestions: [scoreCap.suggestion],
    // Corrections to random letters would be guesses.
    corrections: hasEnglishWords(essay.words) ? essay.corrections : [],
  };
}

/** Takes the first text of every review, then the second, so that no skill fills the list. */
function interleaveTexts(
  reviews: Review[],
  field: 'strength' | 'weakness' | 'suggestion',
): string[] {
  const textsByReview = reviews.map(({ observations }) =>
    orderBy(observations, ({ weakness }) => weakness === undefined).flatMap(
      (observation) => observation[field] ?? [],
    ),
  );
  return compact(zip(...textsByReview).flat());
}
