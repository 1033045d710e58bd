import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import appPackage from '../package.json';
import { exportPhoneBundles } from './bundles/exportPhoneBundles';
import { runScript } from './stack/processes';

const OUTPUT_PATH = 'src/content/licences.generated.json';
const DICTIONARY_NOTICES_PATH = 'src/content/dictionaryNotices.generated.txt';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

const manifestSchema = z.object({ name: z.string(), license: z.string().default('See the text') });

interface Licence {
  name: string;
  licence: string;
  text: string;
}

/** The direct dependencies, which bring the native code, and every package in a phone bundle. */
async function listPackageDirectories(): Promise<string[]> {
  const sourcePaths = (await exportPhoneBundles()).flatMap((bundle) => bundle.sourcePaths);
  const directories = new Set([
    ...Object.keys(appPackage.dependencies).map((name) => `node_modules/${name}`),
    ...sourcePaths.flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path) ?? []),
  ]);
  return [...directories];
}

async function readPackageLicence(directory: string): Promise<Licence> {
  const { name, license } = manifestSchema.parse(
    JSON.parse(await readFile(join(directory, 'package.json'), 'utf8')),
  );
  const fileNames = (await readdir(directory)).filter((fileName) => /^licen[cs]e/i.test(fileName));
  const texts = await Promise.all(
    fileNames.map((fileName) => readUnwrappedText(join(directory, fileName))),
  );
  return {
    name,
    licence: license,
    text: texts.join('\n\n') || `Used under the ${license} licence.`,
  };
}

/** Licence files are wrapped at about 80 columns, which reads badly on a phone. */
async function readUnwrappedText(path: string): Promise<string> {
  const paragraphs = (await readFile(path, 'utf8')).trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

runScript(async () => {
  const packageLicences = await Promise.all(
    (await listPackageDirectories()).map(readPackageLicence),
  );
  const licences: Licence[] = [
    {
      name: 'Spelling dictionary',
      licence: 'SCOWL and WordNet',
      text: await readUnwrappedText(DICTIONARY_NOTICES_PATH),
    },
    ...sortBy(uniqBy(packageLicences, 'name'), 'name'),
  ];
  await writeFile(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
  console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
});
