import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { runCommand } from '../stack/processes';

const OUTPUT_DIRECTORY = 'build/phone';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface PhoneBundle {
  platform: string;
  bytecodeBytes: number;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

/** Exports the production entry as Hermes bytecode for both platforms. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  await runCommand('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ]);
  const { fileMetadata } = metadataSchema.parse(await readOutputJson('metadata.json'));
  return Promise.all(
    Object.entries(fileMetadata).map(async ([platform, { bundle }]) => {
      const { size } = await stat(join(OUTPUT_DIRECTORY, bundle));
      const { sources } = sourceMapSchema.parse(await readOutputJson(`${bundle}.map`));
      return {
        platform,
        bytecodeBytes: size,
        sourcePaths: sources.map((source) => source.replace(/^\//, '')),
      };
    }),
  );
}

async function readOutputJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), 'utf8'));
}
