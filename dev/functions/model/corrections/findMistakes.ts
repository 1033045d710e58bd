import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import { loadDictionary } from '../../../../src/content/dictionary';
import { lintText } from '../../../../src/domain/lint/lintText';
import { splitSentences, type Sentence } from '../../../../src/domain/text/splitSentences';
import { matchCase } from '../../../../src/domain/text/wordCase';
import { convertDiagnostic } from './convertDiagnostic';
import type { Finding } from './finding';
import { lintWithHarper } from './harperLinter';
import { HARPER_RULE_GROUPS } from './harperRules';
import { AGREEMENT_RULES } from './rules/agreementRules';
import { NOUN_RULES } from './rules/nounRules';
import { PHRASE_RULES } from './rules/phraseRules';
import { VERB_RULES } from './rules/verbRules';

const MAX_FINDING_LENGTH = 100;
const PATTERN_RULES = [...VERB_RULES, ...AGREEMENT_RULES, ...NOUN_RULES, ...PHRASE_RULES];

/** Where findings overlap, a pattern rule wins over harper.js, and harper.js over the dictionary. */
export async function findMistakes(body: string, promptText?: string): Promise<Finding[]> {
  // Each replacement keeps its length, so indexes into `plainText` are indexes into `body`.
  const plainText = body
    .replace(/[‘’ʼ´`]/g, "'")
    .replaceAll('\r\n\r\n', '  \n\n')
    .replace(/[^\S\n]/g, ' ');
  const diagnostics = lintText(plainText, loadDictionary(), { promptText });
  const candidates = [
    ...splitSentences(plainText).flatMap((sentence) => applyPatternRules(plainText, sentence)),
    ...(await applyHarperRules(plainText)),
    ...diagnostics.flatMap((diagnostic) =>
      convertDiagnostic(plainText, diagnostic, loadDictionary()),
    ),
  ].filter(({ startIndex, endIndex }) => endIndex - startIndex <= MAX_FINDING_LENGTH);

  const findings: Finding[] = [];
  for (const candidate of candidates) {
    const hasOverlap = findings.some(
      ({ startIndex, endIndex }) =>
        startIndex < candidate.endIndex && candidate.startIndex < endIndex,
    );
    if (!hasOverlap) findings.push(candidate);
  }
  return sortBy(findings, 'startIndex');
}

function applyPatternRules(text: string, sentence: Sentence): Finding[] {
  const sentenceText = text.slice(sentence.startIndex, sentence.endIndex);
  return PATTERN_RULES.flatMap(({ pattern, fix, category, explanation }) =>
    [...sentenceText.matchAll(pattern)].flatMap((match) => {
      const [matchedText, ...groups] = match;
      const replacement = typeof fix === 'string' ? fix : fix(matchedText, ...groups);
      if (replacement === undefined) return [];
      const startIndex = sentence.startIndex + match.index;
      const endIndex = startIndex + matchedText.length;
      const casedFix =
        match.index === 0 ? upperFirst(replacement) : matchCase(replacement, matchedText);
      return { startIndex, endIndex, fix: casedFix.replace(/^i /, 'I '), category, explanation };
    }),
  );
}

async function applyHarperRules(text: string): Promise<Finding[]> {
  const lints = await lintWithHarper(text);
  return HARPER_RULE_GROUPS.flatMap(({ ruleNames, category, explanation }) =>
    lints
      .filter((lint) => ruleNames.includes(lint.ruleName))
      .map(({ startIndex, endIndex, fix }) => ({
        startIndex,
        endIndex,
        fix,
        category,
        explanation,
      })),
  );
}
