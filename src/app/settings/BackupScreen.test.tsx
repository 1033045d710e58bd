import { screen } from '@testing-library/react-native';

import { buildEssay } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';

async function openBackup() {
  const fileTransfer = { shareJsonFile: jest.fn(), pickFile: jest.fn() };
  await renderApp({ route: 'Backup', essays: [buildEssay()], services: { fileTransfer } });
  return fileTransfer;
}

function buildFile(text: string) {
  return { sizeBytes: text.length, readText: async () => text };
}

it('says when a backup has no new essays', async () => {
  const { shareJsonFile, pickFile } = await openBackup();
  await pressButton('Export a backup');
  pickFile.mockResolvedValue(buildFile(shareJsonFile.mock.lastCall[1]));

  await pressButton('Import a backup');

  expect(await screen.findByText('Backup restored: it had no new essays.')).toBeOnTheScreen();
});

it('names the cause when the file is not a backup', async () => {
  const { pickFile } = await openBackup();
  pickFile.mockResolvedValue(buildFile('Shopping list'));

  await pressButton('Import a backup');

  expect(
    await screen.findByText('This file is not a Greenpen backup. Nothing was changed.'),
  ).toBeOnTheScreen();
});

it('cannot import while an export is running', async () => {
  const { shareJsonFile } = await openBackup();
  shareJsonFile.mockReturnValue(new Promise(() => {}));

  await pressButton('Export a backup');

  expect(screen.getByRole('button', { name: 'Import a backup' })).toBeDisabled();
});
