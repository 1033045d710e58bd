import escapeHtml from 'lodash/escape';

import { describeResult, getCriterionNote } from '../describeFeedback';
import type { AnalysedEssay } from '../essay';
import type { Criterion } from '../feedback';
import { renderDirectionalText, renderSection } from './renderBlocks';

const RING_RADIUS = 45;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function renderScores(essay: AnalysedEssay): string {
  const { overall, criteria } = essay.feedback;
  return `<section class="result unbroken">
      ${renderRing(overall)}
      <div>
        <b>${escapeHtml(describeResult(essay))}</b>
        <p>Overall score: ${overall} of 100</p>
        <p class="secondary">An estimate made by AI. It is not an official result.</p>
      </div>
    </section>
    ${renderSection('Scores', criteria.map(renderCriterion))}`;
}

/** Rings and bars are SVG strokes, which print even where backgrounds do not. */
function renderRing(score: number): string {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="9"`;
  const arcLength = (RING_CIRCUMFERENCE * score) / 100;
  return `<svg viewBox="0 0 100 100" text-anchor="middle">
    <circle class="track" ${circle} />
    <circle class="progress" ${circle} stroke-linecap="round" transform="rotate(-90 50 50)"
      stroke-dasharray="${arcLength} ${RING_CIRCUMFERENCE}" />
    <text class="ring-score" x="50" y="55">${score}</text>
    <text class="ring-scale" x="50" y="70">of 100</text>
  </svg>`;
}

function renderCriterion(criterion: Criterion): string {
  const { name, score, comment } = criterion;
  return `<div class="row unbroken">
    <div class="row-start">
      <p class="criterion">
        <b>${escapeHtml(name)} <span class="secondary">${getCriterionNote(criterion) ?? ''}</span></b>
        <b>${score}</b>
      </p>
      <svg class="bar" viewBox="-1.5 -1.5 103 3" stroke-width="3" stroke-linecap="round">
        <path class="track" d="M0 0H100" />
        <path class="progress" d="M0 0H${score}" />
      </svg>
    </div>
    ${renderDirectionalText('p', 'row-end', comment)}
  </div>`;
}
