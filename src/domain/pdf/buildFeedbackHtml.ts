import { format } from 'date-fns/format';
import compact from 'lodash/compact';
import escapeHtml from 'lodash/escape';

import { describeTimeTaken } from '../describeFeedback';
import { getDisplayTitle, type AnalysedEssay } from '../essay';
import { EXAM_FORMATS } from '../examModes';
import { formatCount } from '../formatCount';
import { buildPdfStyles, type PdfPalette } from './pdfStyles';
import { renderDirectionalText, renderSection } from './renderBlocks';
import { renderEssayWithCorrections } from './renderCorrections';
import { renderScores } from './renderScores';
import { renderSourceMaterial } from './renderSourceMaterial';

/** A self-contained document: it loads nothing, so it prints offline. */
export function buildFeedbackHtml(essay: AnalysedEssay, palette: PdfPalette): string {
  const { strengths, weaknesses, suggestions } = essay.feedback;
  return `<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${escapeHtml(getDisplayTitle(essay))}</title>
        <style>${buildPdfStyles(palette)}</style>
      </head>
      <body>
        ${renderHeader(essay)}
        ${renderQuestion(essay.promptText)}
        ${renderScores(essay)}
        ${renderComments('Strengths', 'ul', strengths)}
        ${renderComments('Weaknesses', 'ul', weaknesses)}
        ${renderComments('Suggestions', 'ol', suggestions)}
        ${renderEssayWithCorrections(essay)}
        ${essay.sourceMaterial ? renderSourceMaterial(essay.sourceMaterial) : ''}
      </body>
    </html>`;
}

function renderHeader(essay: AnalysedEssay): string {
  const details = compact([
    EXAM_FORMATS[essay.mode].label,
    formatCount(essay.wordCount, 'word'),
    describeTimeTaken(essay),
    essay.version > 1 && `Version ${essay.version}`,
  ]);
  return `<header>
    <p class="masthead">
      <b>Greenpen</b>
      <span class="secondary">Essay feedback · ${format(essay.feedback.createdAt, 'd MMMM yyyy')}</span>
    </p>
    <h1>${escapeHtml(getDisplayTitle(essay))}</h1>
    <p class="secondary">${details.join(' · ')}</p>
  </header>`;
}

function renderQuestion(promptText: string): string {
  if (promptText.trim() === '') return '';
  return `<div class="question">
    <p class="secondary">Question</p>
    <p class="serif">${escapeHtml(promptText.trim())}</p>
  </div>`;
}

function renderComments(heading: string, listTagName: 'ul' | 'ol', comments: string[]): string {
  if (comments.length === 0) return '';
  const items = comments.map((comment) => renderDirectionalText('li', 'comment', comment));
  return renderSection(heading, [`<${listTagName}>${items.join('')}</${listTagName}>`]);
}
