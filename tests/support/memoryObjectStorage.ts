import type { ObjectStorage } from '@/functions/src/media/objectStorage';

const BASE_URL = 'https://media.example';

/** A bucket in which a signed upload completes at once. `byteCounts` holds its objects. */
export function createMemoryObjectStorage(): ObjectStorage & { byteCounts: Map<string, number> } {
  const byteCounts = new Map<string, number>();
  return {
    byteCounts,
    getPublicUrl: (key) => `${BASE_URL}/${key}`,
    async signUpload({ key, byteCount }) {
      byteCounts.set(key, byteCount);
      return { url: `${BASE_URL}/${key}`, headers: {} };
    },
    signDownload: async (key) => `${BASE_URL}/${key}`,
    getByteCount: async (key) => byteCounts.get(key) ?? null,
    async removeObject(key) {
      byteCounts.delete(key);
    },
  };
}
