import escapeHtml from 'lodash/escape';

import { CORRECTION_TYPE_LABELS, type Correction } from '../correction';
import { describeCategory } from '../describeFeedback';
import type { AnalysedEssay } from '../essay';
import { buildSpans, type Span } from '../text/buildSpans';
import { splitParagraphs } from '../text/splitParagraphs';
import { renderDirectionalText, renderSection } from './renderBlocks';

/** The number links a mark to its explanation, on a black-and-white printout too. */
type NumberedCorrection = Correction & { number: number };

export function renderEssayWithCorrections({ body, feedback }: AnalysedEssay): string {
  const corrections = feedback.corrections.map((correction, index) => ({
    ...correction,
    number: index + 1,
  }));
  const paragraphs = splitParagraphs(buildSpans(body, corrections)).map(
    (spans) => `<p class="paragraph serif">${spans.map(renderSpan).join('')}</p>`,
  );
  return (
    renderSection('Essay', paragraphs) +
    renderSection('Corrections', corrections.map(renderCorrection))
  );
}

function renderSpan({ text, mark }: Span<NumberedCorrection>): string {
  if (!mark) return escapeHtml(text);
  return `<span class="${mark.type}"><mark>${escapeHtml(text)}</mark><sup>${mark.number}</sup></span>`;
}

function renderCorrection(correction: NumberedCorrection): string {
  const { number, type, original, fix, explanation } = correction;
  const category = describeCategory(correction);
  return `<div class="row unbroken ${type}">
    <b class="number">${number}</b>
    <div class="row-start">
      <p class="serif"><del>${escapeHtml(original)}</del> → <ins>${escapeHtml(fix.trim() || '(remove)')}</ins></p>
      <p class="secondary"><b class="type">${CORRECTION_TYPE_LABELS[type]}</b>${category ? ` · ${category}` : ''}</p>
    </div>
    ${renderDirectionalText('p', 'row-end', explanation)}
  </div>`;
}
