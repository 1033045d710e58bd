import type { EssayCorrection } from '../../corrections/proposeCorrections';
import type { ParsedEssay } from '../parseEssay';

/**
 * Continues a sentence that has just counted `mistakeCount` mistakes. Quotes the correction with a
 * word of context on each side, unless that word is a mistake too.
 */
export function citeExample(
  { body, corrections }: ParsedEssay,
  correction: EssayCorrection,
  mistakeCount: number,
): string {
  const index = corrections.indexOf(correction);
  const textBefore = body.slice(corrections[index - 1]?.endIndex ?? 0, correction.startIndex);
  const textAfter = body.slice(correction.endIndex, corrections[index + 1]?.startIndex);
  const needsContext = correction.type !== 'spelling';
  const prefix = (needsContext && /(?<!\S)[\p{L}'’]+ $/u.exec(textBefore)?.[0]) || '';
  const suffix = (needsContext && /^ [\p{L}'’-]+/u.exec(textAfter)?.[0]) || '';
  const introduction = mistakeCount > 1 ? '. For example,' : ':';
  return `${introduction} “${prefix}${correction.original}${suffix}” should be “${prefix}${correction.fix}${suffix}”`;
}
