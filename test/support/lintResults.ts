import { loadDictionary } from '../../src/content/dictionary';
import { lintText } from '../../src/domain/lint/lintText';

export function getDiagnostics(ruleId, text, options) {
  return lintText(text, loadDictionary(), options).filter(
    (diagnostic) => diagnostic.ruleId === ruleId,
  );
}

export function getFlaggedTexts(ruleId, text, options) {
  return getDiagnostics(ruleId, text, options).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );
}
