import { getScopePrefix } from '../../src/storage/keys';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { failKeyListing } from '../support/browser/storageFaults';

const FORMAT_VERSION_KEY = `${getScopePrefix('device')}formatVersion`;

test('loading', async ({ page }) => {
  await page.addInitScript((key) => {
    // AsyncStorage awaits what `getItem` returns, so the first read never ends.
    Storage.prototype.getItem = (itemKey) => (itemKey === key ? new Promise(() => {}) : null);
  }, FORMAT_VERSION_KEY);
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'startup-loading');
});

test('unreadable storage', async ({ page }) => {
  await page.addInitScript(failKeyListing);
  await page.goto('/');
  await expect(page.getByText('We cannot open your essays')).toBeVisible();
  await captureScreen(page, 'startup-storage-failed');
});

test('storage from a newer release', async ({ page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, '999'), FORMAT_VERSION_KEY);
  await page.goto('/');
  await expect(page.getByText('Please update Greenpen')).toBeVisible();
  await captureScreen(page, 'startup-storage-too-new');
});

test('a screen that throws', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(() => {
    // The puzzle screen creates its play's id while it renders.
    crypto.randomUUID = () => {
      throw new Error('randomUUID is unavailable');
    };
  });
  await pressButton(page, 'Try a puzzle first');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
