import { extractText } from 'unpdf';

import { buildMarkedEssay, buildNumberedCorrections } from '../fixtures/markedEssays';
import { exportPdf, seedAndOpenFeedback } from '../support/browser/feedback';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';

async function exportEssay(page, essay) {
  await signUp(page);
  await seedAndOpenFeedback(page, [essay]);
  const { fileName, bytes } = await exportPdf(page, test.info().outputPath('feedback.pdf'));
  const { text } = await extractText(bytes);
  return { fileName, pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')) };
}

test('acceptance check 11: the PDF holds the title, the scores and the corrections', async ({
  page,
}) => {
  const { fileName, pageTexts } = await exportEssay(page, buildMarkedEssay());

  expect(fileName).toBe('Free public transport - feedback.pdf');
  for (const expectedText of [
    'Free public transport',
    'To what extent do you agree?',
    'Overall score: 72 of 100',
    'Band 6.5',
    'Task response 73',
    'Grammatical range and accuracy 69',
    'recieve → receive',
    'But the thing is → However',
  ]) {
    expect(pageTexts.join(' ')).toContain(expectedText);
  }
});

test('the PDF prints markup in a title exactly', async ({ page }) => {
  const { pageTexts } = await exportEssay(
    page,
    buildMarkedEssay({ title: 'Cats & dogs <draft two>' }),
  );

  expect(pageTexts[0]).toContain('Cats & dogs <draft two>');
});

for (const count of [1, 60]) {
  test(`a PDF with correction count ${count} cuts none in half and has no blank page`, async ({
    page,
  }) => {
    const essay = buildMarkedEssay({}, { corrections: buildNumberedCorrections(count) });

    const { pageTexts } = await exportEssay(page, essay);

    const wholeCorrections = pageTexts.flatMap(
      (text) => text.match(/Start(\d+) \D+ End\1\b/g) ?? [],
    );
    expect(wholeCorrections).toHaveLength(count);
    expect(pageTexts.at(-1)).toContain(`End${count}`);
  });
}
