import { expect, type Page } from '@playwright/test';

const HAVE_ENOUGH_DATA = 4;

/** Renders paragraphs as a photo of a printed page, turned clockwise by `rotationDegrees`. */
export async function createPagePhoto(page: Page, paragraphs: string[], rotationDegrees = 0) {
  const renderPage = await page.context().newPage();
  await renderPage.setViewportSize({ width: 1800, height: 1800 });
  await renderPage.setContent(`
    <article style="margin: 300px; width: 1000px; min-height: 600px; padding: 50px 70px; background: #f7f3e8;
      font: 40px/1.5 serif; rotate: ${rotationDegrees}deg">
      ${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}
    </article>`);
  const photo = await renderPage.locator('article').screenshot({ type: 'jpeg' });
  await renderPage.close();
  return photo;
}

export async function chooseFromGallery(page: Page, photos: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (
    await chooser
  ).setFiles(
    photos.map((buffer, index) => ({ name: `page-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** In a browser, expo-camera reports that it is ready before its video has a frame. */
export async function takePhoto(page: Page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Chromium denies every permission that is left out of a grant. */
export function denyCamera(page: Page) {
  return page.context().grantPermissions([]);
}
