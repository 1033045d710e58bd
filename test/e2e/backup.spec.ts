import sortBy from 'lodash/sortBy';

import { exportBackupFile, importBackupFile, openBackupScreen } from '../support/browser/backup';
import { expect, test } from '../support/browser/fixtures';
import { signInToSampleAccount } from '../support/browser/sampleAccount';
import { openSignIn, signUp } from '../support/browser/signIn';

function readRecords(file) {
  const sortLists = ([name, value]) => [name, Array.isArray(value) ? sortBy(value, 'id') : value];
  return Object.entries({ ...JSON.parse(file), exportedAt: 0 }).map(sortLists);
}

test('an export imported on a clean install restores everything', async ({ page }) => {
  await openSignIn(page);
  await signInToSampleAccount(page);
  await openBackupScreen(page);
  const exportedFile = await exportBackupFile(page);
  await page.evaluate(() => localStorage.clear());
  await signUp(page);

  await openBackupScreen(page);
  await importBackupFile(page, exportedFile);

  await expect(page.getByText(/Backup restored: \d\d essays added\./)).toBeVisible();
  expect(readRecords(await exportBackupFile(page))).toEqual(readRecords(exportedFile));
});
