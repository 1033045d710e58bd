import { readJsonLines } from './readJsonLines';
import { runMain } from './runMain';
import { loadGreenpenChecker, loadNspellChecker } from './spelling/checkers';
import { evaluateChecker, spellingCaseSchema } from './spelling/evaluateChecker';

const USAGE = `Usage: npm run eval:spelling -- FILE
FILE is JSON Lines: {"misspelling": "recieve", "correction": "receive"}`;

runMain(async () => {
  const [inputPath, ...extraArguments] = process.argv.slice(2);
  if (!inputPath || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const cases = readJsonLines(inputPath, spellingCaseSchema);
  const checkers = [loadGreenpenChecker(), await loadNspellChecker()];
  console.table(checkers.flatMap((checker) => evaluateChecker(checker, cases)));
});
