import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { phonePdfExporter } from './phonePdfExporter';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1234.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...segments) {
    const uri = segments.join('/');
    return { uri, move: async (destination, options) => mockMove(uri, destination.uri, options) };
  },
}));

beforeEach(() => phonePdfExporter.sharePdf('Cities.pdf', '<p>Essay</p>'));

it('prints on A4', () => {
  expect(printToFileAsync.mock.lastCall).toMatchObject([
    { html: '<p>Essay</p>', width: 595, height: 842 },
  ]);
});

it('replaces an earlier export that has the same name', () => {
  expect(mockMove).toHaveBeenLastCalledWith(
    'file:///cache/Print/1234.pdf',
    'file:///cache/Cities.pdf',
    { overwrite: true },
  );
});

it('offers the named file to the share sheet as a PDF', () => {
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/Cities.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
