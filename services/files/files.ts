import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { RefusalError } from '@/domain/refusal';

import { getExportFile, removeExportFiles } from './exportFiles';
import type { Files } from './types';

export const files: Files = {
  async pickFile() {
    // No type filter: Android's providers give a CSV file any of several MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readText: () =>
        file.text().catch((error: unknown) => {
          throw new RefusalError('file_not_text', `The file is not readable: ${String(error)}`);
        }),
    };
  },

  async shareText({ fileName, text, mimeType }) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  removeExportFiles: async () => removeExportFiles(),
};
