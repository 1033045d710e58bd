import { TRANSPORT_ESSAY } from '../fixtures/essays';
import {
  chooseFromGallery,
  createPagePhoto,
  denyCamera,
  takePhoto,
} from '../support/browser/camera';
import { getEssayInput } from '../support/browser/editor';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { readStoredCollection } from '../support/browser/storage';

const PARAGRAPHS = TRANSPORT_ESSAY.split('\n\n').slice(1, 3);

async function openCameraImport(page, typedText = '') {
  await page.getByRole('button', { name: 'New essay' }).click();
  await getEssayInput(page).fill(typedText);
  await page.getByRole('button', { name: 'Camera import' }).click();
}

function getScannedText(page) {
  return page.getByRole('textbox', { name: 'Scanned text' });
}

test.beforeEach(async ({ page, context }) => {
  // Recognition must need nothing from the internet.
  await context.route(/^https:/, (route) => route.abort());
  await signUp(page);
});

test('acceptance check 8: a denied camera gets an explanation, Settings and the gallery', async ({
  page,
}) => {
  await denyCamera(page);

  await openCameraImport(page);

  await expect(page.getByText('Greenpen needs the camera to read your page.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose from gallery' })).toBeVisible();
});

test('acceptance check 9: a photo of printed text becomes the body, with source ocr', async ({
  page,
}) => {
  await openCameraImport(page);

  await chooseFromGallery(page, [await createPagePhoto(page, PARAGRAPHS, 1.5)]);
  await expect(getScannedText(page)).toBeEditable();
  await page.getByRole('button', { name: 'Add to essay' }).click();

  await expect(getEssayInput(page)).toHaveValue(PARAGRAPHS.join('\n\n'));
  await expect.poll(() => readStoredCollection(page, 'essay')).toMatchObject([{ source: 'ocr' }]);
});

test('a scan after typed text is appended, with source mixed', async ({ page }) => {
  await openCameraImport(page, 'My first paragraph.');

  await chooseFromGallery(page, [
    await createPagePhoto(page, ['Cars are useful but they pollute.']),
  ]);
  await page.getByRole('button', { name: 'Add to essay' }).click();

  await expect
    .poll(() => readStoredCollection(page, 'essay'))
    .toMatchObject([
      { body: 'My first paragraph.\n\nCars are useful but they pollute.', source: 'mixed' },
    ]);
});

for (const rotationCount of [1, 2]) {
  test(`Rotate makes a page turned ${rotationCount * 90} degrees readable`, async ({ page }) => {
    await page.getByRole('button', { name: 'Scan' }).click();
    await chooseFromGallery(page, [
      await createPagePhoto(page, [PARAGRAPHS[1]], -90 * rotationCount),
    ]);

    for (let index = 0; index < rotationCount; index += 1) {
      await page.getByRole('button', { name: 'Rotate' }).click();
    }

    await expect(getScannedText(page)).toHaveValue(PARAGRAPHS[1]);
  });
}

test('a photo from the camera is shown for review', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Scan' }).click();

  await takePhoto(page);
  await page.getByRole('button', { name: 'Done (1)' }).click();

  await expect(page.getByRole('img', { name: 'Photo of your page' })).toBeVisible();
});

test('a blank page gets the no-text message', async ({ page }) => {
  await page.getByRole('button', { name: 'Scan' }).click();

  await chooseFromGallery(page, [await createPagePhoto(page, [])]);

  await expect(page.getByText('No text recognised, try better light.')).toBeVisible();
});

test.describe('after a restart during the review', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole('button', { name: 'Scan' }).click();
    await chooseFromGallery(page, [await createPagePhoto(page, ['Modem cities grovv.'])]);
    await getScannedText(page).fill('Modern cities grow.');
    await page.reload();
    await page.getByRole('button', { name: 'Scan' }).click();
  });

  test('the corrected text is restored', async ({ page }) => {
    await expect(getScannedText(page)).toHaveValue('Modern cities grow.');
  });

  test('a discarded scan is not restored again', async ({ page }) => {
    await expect(getScannedText(page)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();

    await page.getByRole('button', { name: 'Scan' }).click();

    await expect(page.getByRole('heading', { name: 'Scan your essay' })).toBeVisible();
  });
});
