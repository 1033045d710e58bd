import { buildMarkedEssay } from '../fixtures/markedEssays';
import { captureScreen } from '../support/browser/captureScreen';
import { getMessageInput, seedAndOpenFeedback, sendMessage } from '../support/browser/feedback';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { setBalanceTenths } from '../support/server/accounts';
import { releaseModel, scriptModel } from '../support/server/modelScript';

const ARABIC_REPLY = [
  '“the price” **فاعل مفرد**، لذلك نستخدم “is”. اتبع خطوتين:',
  '1. ابحث عن الاسم الرئيسي في الجملة.\n2. اختر الفعل الذي يناسبه، وتجاهل الكلمات التي تأتي بعد “of”.',
  '*The price of tickets is high.*',
].join('\n\n');

test('tutor for an essay', async ({ page }) => {
  const question = 'How can I make each of my paragraphs stronger?';
  await scriptModel(question, { isHeld: true });
  await signUp(page);
  await seedAndOpenFeedback(page, [buildMarkedEssay()]);
  await page.getByRole('button', { name: 'Ask tutor' }).click();
  await captureScreen(page, 'tutor-empty');

  await sendMessage(page, question);
  await captureScreen(page, 'tutor-typing');

  await releaseModel(question);
  await expect(page.getByText('one main idea')).toBeVisible();
  await captureScreen(page, 'tutor-reply');

  await getMessageInput(page).fill('Is this sentence too long? '.repeat(80));
  await captureScreen(page, 'tutor-too-long');
});

test('tutor in Arabic, failed and blocked', async ({ page, context }) => {
  const [arabicQuestion, failingQuestion] = [
    'لماذا نستخدم “is” هنا؟',
    'Can I have another example?',
  ];
  await scriptModel(arabicQuestion, { reply: ARABIC_REPLY });
  await scriptModel(failingQuestion, { outcome: 'error' });
  const email = await signUp(page);
  await page.getByRole('button', { name: 'Ask the tutor' }).click();
  await sendMessage(page, arabicQuestion);
  await expect(page.getByText('The price of tickets is high.')).toBeVisible();
  await captureScreen(page, 'tutor-arabic');

  await sendMessage(page, failingQuestion);
  await expect(page.getByRole('button', { name: 'Send again' })).toBeVisible();
  await captureScreen(page, 'tutor-failed');

  await context.setOffline(true);
  await expect(page.getByText('Connect to ask the tutor')).toBeVisible();
  await captureScreen(page, 'tutor-offline');

  await setBalanceTenths(email, 0);
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Get credits' })).toBeVisible();
  await captureScreen(page, 'tutor-no-credits');
});

test('tutor opened by Ask why, then disconnected', async ({ page, context }) => {
  await signUp(page);
  await seedAndOpenFeedback(page, [buildMarkedEssay()]);
  await page.getByRole('tab', { name: 'Corrections' }).click();
  await page.getByRole('button', { name: 'Ask why: are' }).click();
  await captureScreen(page, 'tutor-ask-why');

  await page.route('**/chatTutor', () => {});
  await sendMessage(page, await getMessageInput(page).inputValue());
  await context.setOffline(true);
  await expect(page.getByText('The reply will arrive')).toBeVisible();
  await captureScreen(page, 'tutor-waiting-offline');
});
