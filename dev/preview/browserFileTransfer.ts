import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from '../../src/services/fileTransfer';

export const browserFileTransfer: FileTransfer = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
