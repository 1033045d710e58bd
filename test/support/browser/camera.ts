import type { Page } from '@playwright/test';

/** Renders paragraphs as a photo of a printed page, turned clockwise by `rotationDegrees`. */
export async function createPagePhoto(page: Page, paragraphs: string[], rotationDegrees = 0) {
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 1800, height: 1800 });
  await sheet.setContent(`
    <article style="margin: 300px; width: 1000px; min-height: 600px; padding: 50px 70px; background: #f7f3e8;
      font: 40px/1.5 serif; rotate: ${rotationDegrees}deg">
      ${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}
    </article>`);
  const photo = await sheet.locator('article').screenshot({ type: 'jpeg' });
  await sheet.close();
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

/** Chromium denies every permission that is left out of a grant. */
export function denyCamera(page: Page) {
  return page.context().grantPermissions([]);
}
