import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, with a page that fails the test on any uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // When the tests run against Metro, saving a file must not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
