import { Directory, File, Paths } from 'expo-file-system';

import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import { assertNotCancelled } from '@/services/media/cancellation';
import type { MediaStore } from '@/services/media/types';

import { generateFileName } from './mediaFileNames';

/**
 * Keeps uploads in the app's local directory, under `file://` URLs. The seed's relative URLs
 * resolve against `devServerUrl`.
 */
export function createLocalMediaStore(devServerUrl: URL): MediaStore {
  const directory = new Directory(Paths.document, 'media');
  const isStored = (url: string): boolean => url.startsWith(directory.uri) && new File(url).exists;

  return {
    async uploadFile(file, { onProgress, signal } = {}) {
      assertNotCancelled(signal);
      directory.create({ idempotent: true });
      const url = new File(directory, generateFileName(file)).uri;
      await new File(file.uri).copy(new File(url));
      if (file.kind === 'photo') {
        await new File(file.smallUri).copy(new File(getSmallPhotoUrl(url)));
      }
      onProgress?.(1);
      return { url };
    },
    async removeFile(url) {
      for (const versionUrl of [url, getSmallPhotoUrl(url)]) {
        if (isStored(versionUrl)) new File(versionUrl).delete();
      }
    },
    getStatus: async (url) => (isStored(url) ? 'uploaded' : 'missing'),
    resolveUrl: (url) => (url.startsWith('/') ? devServerUrl.origin + url : url),
  };
}
