import { readdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from './stack/prerequisites';
import { runScript } from './stack/processes';

const IMAGE_SIZE = 1024;

/** Renders each SVG in assets/ to the PNG beside it. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  const svgNames = (await readdir('assets')).filter((name) => name.endsWith('.svg'));
  for (const svgName of svgNames) {
    await page.goto(pathToFileURL(`assets/${svgName}`).href);
    await page.screenshot({
      path: `assets/${svgName.replace(/svg$/, 'png')}`,
      omitBackground: true,
    });
  }
  await browser.close();
}

runScript(renderIcons);
