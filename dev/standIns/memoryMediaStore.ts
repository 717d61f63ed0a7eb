import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import { assertNotCancelled } from '@/services/media/cancellation';
import type { MediaStore } from '@/services/media/types';

import { generateFileName } from './mediaFileNames';

const URL_PREFIX = 'memory://media/';

/** Remembers each upload's local URI. Other URLs, such as the seed's, resolve to themselves. */
export function createMemoryMediaStore(): MediaStore {
  const urisByUrl = new Map<string, string>();
  return {
    async uploadFile(file, { onProgress, signal } = {}) {
      assertNotCancelled(signal);
      const url = URL_PREFIX + generateFileName(file);
      urisByUrl.set(url, file.uri);
      if (file.kind === 'photo') urisByUrl.set(getSmallPhotoUrl(url), file.smallUri);
      onProgress?.(1);
      return { url };
    },
    async removeFile(url) {
      urisByUrl.delete(url);
      urisByUrl.delete(getSmallPhotoUrl(url));
    },
    getStatus: async (url) => (urisByUrl.has(url) ? 'uploaded' : 'missing'),
    resolveUrl: (url) => (url.startsWith(URL_PREFIX) ? (urisByUrl.get(url) ?? null) : url),
  };
}
