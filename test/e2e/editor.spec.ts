import { SHORT_ESSAY, TRANSPORT_ESSAY } from '../fixtures/essays';
import {
  analyseEssay,
  getAnalyseButton,
  getEssayInput,
  openFromHistory,
  writeEssay,
} from '../support/browser/editor';
import { denyCamera } from '../support/browser/camera';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { readStoredCollection } from '../support/browser/storage';

test.beforeEach(({ page }) => signUp(page));

test('acceptance check 2: a 30-word essay cannot be analysed, and a hint names the 50 words', async ({
  page,
}) => {
  await writeEssay(page, { title: 'My library', body: SHORT_ESSAY });

  await expect(getAnalyseButton(page)).toBeDisabled();
  await expect(page.getByText('Write 20 more words to reach the 50-word minimum.')).toBeVisible();
});

test('acceptance check 5: offline, a draft is kept and Analyse shows the offline message', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await writeEssay(page, { title: 'Written offline', body: TRANSPORT_ESSAY });
  await page.getByRole('button', { name: 'Back' }).click();

  await openFromHistory(page, 'Written offline');

  await expect(getEssayInput(page)).toHaveValue(TRANSPORT_ESSAY);
  await expect(getAnalyseButton(page)).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText("You're offline");
});

test('Analyse sends the text as it is on screen', async ({ page }) => {
  await writeEssay(page, { title: 'Free buses', body: TRANSPORT_ESSAY, modeLabel: 'IELTS Task 2' });

  await analyseEssay(page);

  await expect
    .poll(() => readStoredCollection(page, 'essay'))
    .toMatchObject([{ title: 'Free buses', mode: 'ielts_t2', wordCount: 250, status: 'analysed' }]);
});

test('a paste past the draft limit is refused and the text stays as it was', async ({ page }) => {
  await writeEssay(page, { title: 'My library', body: SHORT_ESSAY });

  await page.keyboard.insertText(' word'.repeat(20_000));

  await expect(page.getByRole('alert')).toContainText('up to 100,000 characters');
  await expect(getEssayInput(page)).toHaveValue(SHORT_ESSAY);
});

test('a sentence typed just before the gallery opens survives the app being killed', async ({
  page,
}) => {
  await denyCamera(page);
  await writeEssay(page, { title: 'My library', body: 'I go there every Saturday.' });
  await page.getByRole('button', { name: 'Camera import' }).click();
  const galleryOpening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await galleryOpening;

  // A killed app gets no background event in which to save.
  await page.evaluate(() => {
    addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true);
  });
  await page.reload();
  await openFromHistory(page, 'My library');

  await expect(getEssayInput(page)).toHaveValue('I go there every Saturday.');
});
