import { TRANSPORT_ESSAY } from '../fixtures/essays';
import {
  chooseFromGallery,
  createPagePhoto,
  denyCamera,
  takePhoto,
} from '../support/browser/camera';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';

test('camera', async ({ page, context }) => {
  await signUp(page);
  await page.getByRole('button', { name: 'Scan' }).click();
  await captureScreen(page, 'camera-not-asked');

  await page.getByRole('button', { name: 'Back' }).click();
  await denyCamera(page);
  await page.getByRole('button', { name: 'Scan' }).click();
  await captureScreen(page, 'camera-denied');

  await page.getByRole('button', { name: 'Back' }).click();
  await context.grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Scan' }).click();
  await takePhoto(page);
  await page.locator('video').evaluate((video) => video.pause());
  await captureScreen(page, 'camera');

  await chooseFromGallery(page, [await createPagePhoto(page, [])]);
  await page.getByRole('button', { name: 'Check page 2' }).click();
  await expect(page.getByText('No text recognised')).toBeVisible();
  await captureScreen(page, 'scan-no-text');
});

test('scan review', async ({ page }) => {
  const photo = await createPagePhoto(page, TRANSPORT_ESSAY.split('\n\n').slice(0, 2));
  await signUp(page);
  await page.getByRole('button', { name: 'Scan' }).click();
  await chooseFromGallery(page, [photo, Buffer.from('not an image')]);
  await expect(page.getByRole('textbox', { name: 'Scanned text' })).toBeVisible();
  await captureScreen(page, 'scan-review');

  await page.getByRole('button', { name: 'Check page 2' }).click();
  await expect(page.getByText('We could not read this photo')).toBeVisible();
  await captureScreen(page, 'scan-unreadable');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'scan-discard');
});
