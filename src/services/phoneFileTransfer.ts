import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from './fileTransfer';

export const phoneFileTransfer: FileTransfer = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No type filter: mail and cloud apps often save a JSON file with another MIME type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text().finally(() => file.delete()) };
  },
};
