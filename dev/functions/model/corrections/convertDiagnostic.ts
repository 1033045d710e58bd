import type { Diagnostic } from '../../../../src/domain/lint/diagnostic';
import type { Dictionary } from '../../../../src/domain/spelling/dictionary';
import { suggestSpellings } from '../../../../src/domain/spelling/suggestSpellings';
import type { Diagnosis, Finding } from './finding';

/** Returns no finding for a diagnostic that has no fix, such as a long sentence. */
export function convertDiagnostic(
  body: string,
  diagnostic: Diagnostic,
  dictionary: Dictionary,
): Finding[] {
  const { ruleId, startIndex, endIndex, message, replacements: [replacement] = [] } = diagnostic;
  if (ruleId === 'repeated-word' && replacement) {
    return [
      { startIndex, endIndex, fix: replacement, category: 'repetition', explanation: message },
    ];
  }
  if (ruleId !== 'spelling') return [];

  const word = body.slice(startIndex, endIndex);
  const [fix] = suggestSpellings(word, dictionary);
  return fix ? [{ startIndex, endIndex, fix, ...diagnoseMisspelling(word, fix) }] : [];
}

function diagnoseMisspelling(word: string, fix: string): Diagnosis {
  if (word.toLowerCase() !== fix.toLowerCase()) {
    return { category: 'spelling', explanation: explainSpelling(word, fix) };
  }
  return { category: 'capitalisation', explanation: `“${fix}” is always written with a capital.` };
}

function explainSpelling(word: string, fix: string): string {
  if (fix.replace(/['’]/, '') === word) return 'This word needs an apostrophe.';
  if (fix.replace(' ', '') === word) return 'Write this as two words.';
  const missingLetter = findDoubledLetter(fix, word);
  if (missingLetter) return `“${fix}” has a double “${missingLetter}”.`;
  const extraLetter = findDoubledLetter(word, fix);
  if (extraLetter) return `Do not double the “${extraLetter}” here.`;
  if (word.replace('ie', 'ei') === fix) return `In “${fix}”, the “e” comes before the “i”.`;
  if (word.replace('ei', 'ie') === fix) return `In “${fix}”, the “i” comes before the “e”.`;
  return `This spelling is not in the dictionary. You probably mean “${fix}”.`;
}

/** Returns the letter when the words differ only in that `longerWord` doubles it. */
function findDoubledLetter(longerWord: string, shorterWord: string): string | undefined {
  return [...longerWord.matchAll(/(.)\1/g)].find(
    ({ index }) => longerWord.slice(0, index) + longerWord.slice(index + 1) === shorterWord,
  )?.[1];
}
