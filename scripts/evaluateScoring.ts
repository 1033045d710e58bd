import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { selectModelClient } from '../dev/functions/model/selectModelClient';
import { readJsonLines } from './readJsonLines';
import { evaluateEssays, formatEvaluation } from './scoring/evaluateEssays';
import { scoredEssaySchema } from './scoring/scoredEssay';
import { runMain } from './runMain';

const USAGE = 'Usage: npm run eval:scoring -- FILE [--output FILE]';

runMain(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  const [inputPath] = positionals;
  if (!inputPath || positionals.length > 1) throw new Error(USAGE);
  if (values.output && resolve(values.output) === resolve(inputPath)) {
    throw new Error(`--output must not be the input file, got ${values.output}`);
  }

  if (existsSync('.env')) process.loadEnvFile('.env');
  const modelClient = selectModelClient(process.env);
  const essays = readJsonLines(inputPath, scoredEssaySchema);
  // Opened first, so that a bad path fails before any model call is paid for.
  const outputFile = values.output ? await open(values.output, 'w') : undefined;

  const modelName = process.env.MODEL_BASE_URL ? process.env.MODEL_NAME : 'the rule-based stand-in';
  console.log(`Scoring ${essays.length} essays with ${modelName}\n`);
  const evaluation = await evaluateEssays(essays, modelClient);
  for (const { essay, error } of evaluation.failures) {
    console.error(`Essay ${essay.id}: ${error.details.reason}: ${error.message}`);
  }
  console.log(formatEvaluation(evaluation));

  const lines = evaluation.results.map(
    ({ essay, overall }) => `${JSON.stringify({ id: essay.id, overall })}\n`,
  );
  await outputFile?.writeFile(lines.join(''));
  await outputFile?.close();
  if (evaluation.results.length === 0) throw new Error('no essay could be scored');
});
