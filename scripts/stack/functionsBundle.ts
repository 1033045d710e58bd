import { writeFile } from 'node:fs/promises';

import { build, context, type BuildOptions } from 'esbuild';

import functionsPackage from '../../functions/package.json';

export const EMULATOR_BUNDLE_DIRECTORY = 'functions/build/emulator';

const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
};

/** Returns the paths of the source files in the bundle. */
export async function buildProductionFunctions(): Promise<string[]> {
  const { metafile } = await build({
    ...BUNDLE_OPTIONS,
    entryPoints: ['functions/src/index.ts'],
    outfile: `functions/${functionsPackage.main}`,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}

/** Builds `entryPath` for the emulator, and builds it again whenever one of its sources changes. */
export async function watchEmulatorFunctions(entryPath: string): Promise<void> {
  const buildContext = await context({
    ...BUNDLE_OPTIONS,
    entryPoints: [entryPath],
    outfile: `${EMULATOR_BUNDLE_DIRECTORY}/index.js`,
  });
  await buildContext.rebuild();
  await writeFile(
    `${EMULATOR_BUNDLE_DIRECTORY}/package.json`,
    JSON.stringify({ ...functionsPackage, main: 'index.js' }),
  );
  await buildContext.watch();
}
