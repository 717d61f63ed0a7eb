import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files/types';

function downloadFile(href: string, fileName = ''): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Picks with the browser's dialog, and downloads in place of sharing. */
export const browserFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
  async shareText({ fileName, text, mimeType }) {
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
  },
  shareFile: async ({ uri }) => downloadFile(uri),

  removeExportFiles: () => Promise.resolve(),
};
