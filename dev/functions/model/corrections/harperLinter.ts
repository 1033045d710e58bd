import { readFile } from 'node:fs/promises';

import type { Lint, Linter } from 'harper.js';
import once from 'lodash/once';

import type { TextRange } from '../../../../src/domain/text/textRange';

interface HarperLint extends TextRange {
  ruleName: string;
  /** Replaces the whole range. */
  fix: string;
}

/** harper.js is an ES module, so the CommonJS functions bundle can load it only with `import()`. */
const loadLinter = once(async (): Promise<Linter> => {
  const { createBinaryModuleFromUrl, LocalLinter } = await import('harper.js');
  const { slimBinary } = await import('harper.js/slimBinary');
  // harper.js cannot read its own binary when the project's path contains a space.
  const blob = new Blob([await readFile(new URL(slimBinary.url))], { type: 'application/wasm' });
  const binary = createBinaryModuleFromUrl(URL.createObjectURL(blob), 'slim');
  const linter = new LocalLinter({ binary });
  // SpellCheck accepts one dialect only; spelling comes from the app's own dictionary.
  await linter.setLintConfig({ SpellCheck: false });
  return linter;
});

/** Returns the lints that offer a fix. They can overlap. */
export async function lintWithHarper(text: string): Promise<HarperLint[]> {
  const { SuggestionKind } = await import('harper.js');
  const linter = await loadLinter();
  const lintsByRule = await linter.organizedLints(text, { language: 'plaintext', dedup: false });

  function convertLint(ruleName: string, lint: Lint): HarperLint[] {
    const [suggestion] = lint.suggestions();
    if (!suggestion) return [];
    // Harper counts code points internally, but `span()` converts them to UTF-16 indexes.
    const { start, end } = lint.span();
    const keptText = suggestion.kind() === SuggestionKind.InsertAfter ? text.slice(start, end) : '';
    const fix = keptText + suggestion.get_replacement_text();
    return [{ ruleName, startIndex: start, endIndex: end, fix }];
  }

  return Object.entries(lintsByRule).flatMap(([ruleName, lints]) =>
    lints.flatMap((lint) => convertLint(ruleName, lint)),
  );
}
