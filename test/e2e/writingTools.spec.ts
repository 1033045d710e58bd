import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { buildAnalysedEssay } from '../fixtures/records';
import {
  analyseEssay,
  getAnalyseButton,
  getCaretIndex,
  getEssayInput,
  getMark,
  openFromHistory,
  setCaretIndex,
  writeEssay,
} from '../support/browser/editor';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';
import { consumePromptQuota } from '../support/server/accounts';

test.describe('hints', () => {
  test.beforeEach(({ page }) => signUp(page));

  test('typing between marks keeps every keystroke and the caret', async ({ page }) => {
    await writeEssay(page, { title: 'Letters', body: 'I recieve letters from my freind.' });
    await expect(getMark(page, 'freind')).toBeVisible();
    await setCaretIndex(page, 10);

    await page.keyboard.type('beautifull ');
    await expect(getMark(page, 'beautifull')).toBeVisible();
    await page.keyboard.type('long ');

    await expect(getEssayInput(page)).toHaveValue(
      'I recieve beautifull long letters from my freind.',
    );
    expect(await getCaretIndex(page)).toBe(26);
  });

  test('a tap on a mark offers its replacement', async ({ page }) => {
    await writeEssay(page, { title: 'Medals', body: 'We won 🎉🎉\n\nI will recieve a medal.' });

    await getMark(page, 'recieve').click({ force: true });
    await page.getByRole('button', { name: 'Replace with receive', exact: true }).click();

    await expect(getEssayInput(page)).toHaveValue('We won 🎉🎉\n\nI will receive a medal.');
  });

  test('Next scrolls to a mark that is out of view', async ({ page }) => {
    await writeEssay(page, { title: 'Letters', body: `My freind.${'\n'.repeat(60)}I recieve.` });
    await page.getByRole('button', { name: 'Show 2 hints' }).click();
    await expect(getMark(page, 'freind')).toBeInViewport();

    await page.getByRole('button', { name: 'Next hint' }).click();

    await expect(getMark(page, 'recieve')).toBeInViewport();
  });
});

test.describe('the prompt generator', () => {
  test('fills the question and brings its source material', async ({ page }) => {
    await signUp(page);
    await writeEssay(page, { title: '', body: '', modeLabel: 'SAT Essay' });
    await page.getByRole('button', { name: 'Prompt generator' }).click();

    await page.getByRole('button', { name: 'Generate prompt' }).click();
    await page.getByRole('button', { name: 'Use prompt' }).click();

    await expect(page.getByRole('textbox', { name: 'Question' })).toHaveValue(/online lessons/);
    await page.getByRole('button', { name: 'Show passage' }).click();
    await expect(page.getByText('A screen can deliver a lecture')).toBeVisible();
  });

  test('refuses the 11th prompt of the day with a limit message', async ({ page }) => {
    await consumePromptQuota(await signUp(page), 10);
    await page.getByRole('button', { name: 'New essay' }).click();
    await page.getByRole('button', { name: 'Prompt generator' }).click();

    await page.getByRole('button', { name: 'Generate prompt' }).click();

    await expect(page.getByRole('alert')).toContainText("today's limit of 10 prompts");
  });
});

test("a revision's corrections stay anchored through typing and a restart", async ({ page }) => {
  await signUp(page);
  await seedEssays(page, [buildAnalysedEssay()]);
  await openFromHistory(page, 'Free public transport');
  await page.getByRole('button', { name: 'Revise' }).click();
  await setCaretIndex(page, 0);
  await page.keyboard.type('Cars are everywhere. ');
  await expect(page.getByRole('img', { name: 'Saved' })).toBeVisible();

  await page.reload();
  await openFromHistory(page, 'Free public transport');
  await page.getByRole('button', { name: 'Show 2 corrections' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(getEssayInput(page)).toHaveValue(/^Cars are everywhere\. .*tickets is a big/s);
});

test('a double tap on the last Accept does not press Analyse on a small phone', async ({
  page,
}) => {
  await signUp(page);
  await seedEssays(page, [buildAnalysedEssay()]);
  await page.setViewportSize({ width: 320, height: 568 });
  await openFromHistory(page, 'Free public transport');
  await page.getByRole('button', { name: 'Revise' }).click();
  await page.getByRole('button', { name: 'Show 2 corrections' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();

  await page.getByRole('button', { name: 'Accept' }).dblclick();

  await expect(getAnalyseButton(page)).toBeEnabled();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a timed task keeps counting through a restart, and feedback shows the time taken', async ({
  page,
}) => {
  const startedAt = Date.now();
  await signUp(page);
  await page.getByRole('button', { name: /A place you love/ }).click();
  await page.clock.setFixedTime(startedAt);
  await page.getByRole('button', { name: /^Timed/ }).click();
  await expect(page.getByRole('img', { name: 'Saved' })).toBeVisible();

  await page.clock.setFixedTime(startedAt + 9 * 60_000);
  await page.reload();
  await openFromHistory(page, 'A place you love');
  await expect(page.getByRole('button', { name: /^Timer/ })).toContainText('6:00');
  await getEssayInput(page).fill(TRANSPORT_ESSAY);
  await analyseEssay(page);

  await expect(page.getByText('9 of 15 min')).toBeVisible();
});
