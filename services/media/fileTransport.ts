import { File } from 'expo-file-system';

import type { FileTransport } from './types';

export const fileTransport: FileTransport = {
  getByteCount: (uri) => new File(uri).size,

  async putFile(uri, { url, headers }, { onProgress, signal }) {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return status;
  },
};
