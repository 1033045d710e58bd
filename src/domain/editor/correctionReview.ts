import sortBy from 'lodash/sortBy';

import type { Correction } from '../correction';
import type { TextRange } from '../text/textRange';
import { resizeRange, shiftRange } from './anchoring';
import { replaceRange, type TextChange } from './textChange';

/** A manual fix that grows by more than this is new writing, which Undo must not delete. */
const MAX_MANUAL_FIX_GROWTH = 30;

/** A closed correction. Undo writes `replacedText` over the range. */
export interface Resolution extends TextRange {
  correction: Correction;
  replacedText: string;
  /** A manual fix arrives one keystroke at a time, so its range grows as the learner types. */
  isManual: boolean;
}

export interface CorrectionReview {
  openCorrections: Correction[];
  /** Oldest first. */
  resolutions: Resolution[];
}

export interface ReviewedChange {
  change: TextChange;
  /** With indexes into the text after `change`. */
  review: CorrectionReview;
}

/** Keeps the corrections anchored, and closes those that `change` edits or fixes. */
export function remapReview(review: CorrectionReview, change: TextChange): CorrectionReview {
  const openCorrections: Correction[] = [];
  const resolutions: Resolution[] = [];

  for (const previousResolution of review.resolutions) {
    const resolution = remapResolution(previousResolution, change);
    if (!resolution) continue;
    if (isReverted(resolution, change.text)) openCorrections.push(reopenCorrection(resolution));
    else resolutions.push(resolution);
  }

  for (const previousCorrection of review.openCorrections) {
    const correction = shiftRange(previousCorrection, change);
    const resolution = correction
      ? findCompletedFix(correction, change.text)
      : remapResolution(createResolution(previousCorrection, { isManual: true }), change);
    if (resolution) resolutions.push(resolution);
    else if (correction) openCorrections.push(correction);
  }

  return { openCorrections: sortBy(openCorrections, 'startIndex'), resolutions };
}

export function acceptCorrection(
  review: CorrectionReview,
  body: string,
  correction: Correction,
): ReviewedChange {
  const { startIndex, endIndex } =
    correction.fix === '' ? includeAdjacentSpace(correction, body) : correction;
  const change = replaceRange(body, { startIndex, endIndex }, correction.fix);
  const { openCorrections, resolutions } = remapReview(
    removeCorrection(review, correction),
    change,
  );
  const resolution = createResolution(correction, {
    startIndex,
    endIndex: startIndex + correction.fix.length,
    replacedText: body.slice(startIndex, endIndex),
  });
  return { change, review: { openCorrections, resolutions: [...resolutions, resolution] } };
}

export function dismissCorrection(
  review: CorrectionReview,
  correction: Correction,
): CorrectionReview {
  return {
    ...removeCorrection(review, correction),
    resolutions: [...review.resolutions, createResolution(correction)],
  };
}

export function undoResolution(
  review: CorrectionReview,
  body: string,
  resolution: Resolution,
): ReviewedChange {
  const change = replaceRange(body, resolution, resolution.replacedText);
  const otherResolutions = review.resolutions.filter((other) => other !== resolution);
  const { openCorrections, resolutions } = remapReview(
    { ...review, resolutions: otherResolutions },
    change,
  );
  return {
    change,
    review: {
      openCorrections: sortBy([...openCorrections, reopenCorrection(resolution)], 'startIndex'),
      resolutions,
    },
  };
}

function createResolution(correction: Correction, overrides: Partial<Resolution> = {}): Resolution {
  const { startIndex, endIndex, original } = correction;
  return {
    correction,
    startIndex,
    endIndex,
    replacedText: original,
    isManual: false,
    ...overrides,
  };
}

function remapResolution(resolution: Resolution, change: TextChange): Resolution | undefined {
  const resized = resolution.isManual ? resizeRange(resolution, change) : undefined;
  if (!resized) return shiftRange(resolution, change);
  const growth = resized.endIndex - resized.startIndex - resized.replacedText.length;
  return growth <= MAX_MANUAL_FIX_GROWTH ? resized : undefined;
}

/** Detects a fix typed around the original, as in `government` → `the government`. */
function findCompletedFix(correction: Correction, text: string): Resolution | undefined {
  const { fix, original } = correction;
  const startIndex = correction.startIndex - fix.indexOf(original);
  const endIndex = startIndex + fix.length;
  const isCompleted = fix.includes(original) && text.slice(startIndex, endIndex) === fix;
  return isCompleted ? createResolution(correction, { startIndex, endIndex }) : undefined;
}

function isReverted(
  { isManual, startIndex, endIndex, replacedText }: Resolution,
  text: string,
): boolean {
  return isManual && text.slice(startIndex, endIndex) === replacedText;
}

function reopenCorrection({ correction, replacedText, ...range }: Resolution): Correction {
  const startIndex = range.startIndex + replacedText.indexOf(correction.original);
  return { ...correction, startIndex, endIndex: startIndex + correction.original.length };
}

function removeCorrection(review: CorrectionReview, correction: Correction): CorrectionReview {
  return {
    ...review,
    openCorrections: review.openCorrections.filter(({ id }) => id !== correction.id),
  };
}

/** Deleting a word alone would leave two spaces, or a space before punctuation. */
function includeAdjacentSpace({ startIndex, endIndex }: TextRange, text: string): TextRange {
  const previousCharacter = text.charAt(startIndex - 1);
  const nextCharacter = text.charAt(endIndex);
  if (previousCharacter.trim() === '' && nextCharacter === ' ')
    return { startIndex, endIndex: endIndex + 1 };
  if (previousCharacter === ' ' && /^[\s.,;:!?]?$/.test(nextCharacter))
    return { startIndex: startIndex - 1, endIndex };
  return { startIndex, endIndex };
}
