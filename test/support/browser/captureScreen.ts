import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// The last viewport and scheme are the defaults, so the page ends as it began.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Saves the screen at both sizes in both schemes, and checks it with axe-core in both schemes. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveStableScreenshot(page, `screenshots/${name}-${colorScheme}-${viewport.width}.png`);
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function saveStableScreenshot(page: Page, path: string) {
  let previousImage: Buffer | undefined;
  await expect(async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isStable = previousImage?.equals(image);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [150], timeout: 20_000 });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about scrolling with a keyboard in a browser; a native ScrollView has no such state.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
