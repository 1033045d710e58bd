import type {
  CorrectionCategory,
  CorrectionType,
  ProposedCorrection,
} from '../../../../src/domain/correction';
import type { TextRange } from '../../../../src/domain/text/textRange';
import { tokenizeWords } from '../../../../src/domain/text/tokenizeWords';
import { findMistakes } from './findMistakes';

export type EssayCorrection = ProposedCorrection & TextRange;

const CONTEXT_LENGTH = 200;

const NON_GRAMMAR_TYPES: Partial<Record<CorrectionCategory, CorrectionType>> = {
  spelling: 'spelling',
  'word-choice': 'vocabulary',
  repetition: 'style',
  wordiness: 'style',
  register: 'style',
};

/** Returns corrections in text order. Words of `promptText` count as correctly spelt. */
export async function findCorrections(
  body: string,
  promptText?: string,
): Promise<EssayCorrection[]> {
  const findings = await findMistakes(body, promptText);
  const words = tokenizeWords(body);
  return findings.map(({ startIndex, endIndex, fix, category, explanation }) => {
    const lastWord = words.findLast((word) => word.endIndex <= endIndex + CONTEXT_LENGTH);
    return {
      type: NON_GRAMMAR_TYPES[category] ?? 'grammar',
      category,
      startIndex,
      endIndex,
      original: body.slice(startIndex, endIndex),
      fix,
      explanation,
      // locateCorrections takes the first `original` in this quote and then restores the whole
      // sentence, so starting at the mistake skips an earlier, correct use of the same word.
      sentence: body.slice(startIndex, Math.max(endIndex, lastWord?.endIndex ?? 0)),
    };
  });
}
