import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { exportBackupFile, importBackupFile, openBackupScreen } from '../support/browser/backup';
import { captureScreen } from '../support/browser/captureScreen';
import { test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { signUp } from '../support/browser/signIn';
import { seedRecords } from '../support/browser/storage';

const DESTINATIONS = [
  { name: 'settings-mode', openLabel: /^Default mode/, closeLabel: 'Close' },
  { name: 'settings-language', openLabel: /^Explanation language/, closeLabel: 'Close' },
  { name: 'settings-words-empty', openLabel: /^My words/, closeLabel: 'Back' },
  { name: 'settings-appearance', openLabel: /^Appearance/, closeLabel: 'Close' },
  { name: 'settings-privacy', openLabel: 'Privacy', closeLabel: 'Back' },
  { name: 'settings-about', openLabel: 'About', closeLabel: 'Back' },
  { name: 'settings-sign-out', openLabel: 'Sign out', closeLabel: 'Cancel' },
];

test('settings', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');

  for (const { name, openLabel, closeLabel } of DESTINATIONS) {
    await pressButton(page, openLabel);
    await captureScreen(page, name);
    await pressButton(page, closeLabel);
  }
});

test('personal dictionary', async ({ page }) => {
  await signUp(page);
  await seedRecords(page, {
    preferences: { ...DEFAULT_PREFERENCES, personalWords: ['jollof', 'hygge', 'tuktuk'] },
  });
  await pressButton(page, 'Settings');
  await pressButton(page, /^My words/);
  await captureScreen(page, 'settings-words');
});

test('backup', async ({ page }) => {
  await signUp(page);
  await openBackupScreen(page);
  await captureScreen(page, 'backup');

  await importBackupFile(page, await exportBackupFile(page));
  await captureScreen(page, 'backup-restored');

  await importBackupFile(page, Buffer.from('Shopping list'));
  await captureScreen(page, 'backup-rejected');
});

test('licences', async ({ page }) => {
  await signUp(page);
  for (const name of ['Settings', 'About', 'Open-source licences']) {
    await page.getByRole('button', { name }).click();
  }
  await captureScreen(page, 'licences');

  await pressButton(page, /^Spelling dictionary/);
  await captureScreen(page, 'licence-text');
});
