import type { EssayCorrection } from '../../corrections/findCorrections';
import type { ParsedEssay } from '../parseEssay';

const LAST_THREE_WORDS_PATTERN = /(?<!\S)(?:[\p{L}'’]+[^\S\n]){1,3}$/u;
const FIRST_WORD_PATTERN = /^[^\S\n][\p{L}'’-]+/u;

/** Continues a sentence that has just counted `mistakeCount` mistakes. */
export function citeExample(
  essay: ParsedEssay,
  correction: EssayCorrection,
  mistakeCount: number,
): string {
  const [prefix, suffix] =
    correction.type === 'spelling' ? ['', ''] : getContext(essay, correction);
  const introduction = mistakeCount > 1 ? '. For example,' : ':';
  const change = `“${prefix}${correction.original}${suffix}” should be “${prefix}${correction.fix}${suffix}”`;
  return `${introduction} ${change.replace(/\s+/g, ' ')}`;
}

/** Stops at the neighbouring corrections, so that no known mistake is shown as right. */
function getContext(
  { body, corrections }: ParsedEssay,
  correction: EssayCorrection,
): [prefix: string, suffix: string] {
  const index = corrections.indexOf(correction);
  const textBefore = body.slice(corrections[index - 1]?.endIndex ?? 0, correction.startIndex);
  const textAfter = body.slice(correction.endIndex, corrections[index + 1]?.startIndex);
  return [
    LAST_THREE_WORDS_PATTERN.exec(textBefore)?.[0] ?? '',
    FIRST_WORD_PATTERN.exec(textAfter)?.[0] ?? '',
  ];
}
