import { randomBytes } from 'node:crypto';
import { createReadStream, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSignedMediaStore } from '@/api/media/signedMediaStore';
import { parseStorageSettings } from '@/functions/src/media/storageSettings';
import type { Backend } from '@/services/backend/types';
import type { FileTransport, MediaStore } from '@/services/media/types';
import { registerCleanup } from '@/tests/support/cleanups';

/** Streams from disk with a Content-Length, as the phone's transport does. URIs are paths. */
const nodeTransport: FileTransport = {
  getByteCount: (uri) => statSync(uri).size,

  async putFile(uri, target, { onProgress, signal }) {
    const byteCount = statSync(uri).size;
    async function* readChunks(): AsyncGenerator<Buffer> {
      let sentCount = 0;
      for await (const chunk of createReadStream(uri)) {
        sentCount += chunk.length;
        onProgress?.(sentCount / byteCount);
        yield chunk;
      }
    }
    const headers = { ...target.headers, 'Content-Length': String(byteCount) };
    const request: object = { method: 'PUT', headers, body: readChunks(), duplex: 'half', signal };
    const response = await fetch(target.url, request);
    await response.arrayBuffer();
    return response.status;
  },
};

export function createRealMediaStore(backend: Backend): MediaStore {
  const baseUrl = parseStorageSettings(process.env).MEDIA_BASE_URL;
  return createSignedMediaStore(backend, nodeTransport, baseUrl);
}

/** Returns the path of a file of random bytes, which is deleted when the test ends. */
export function createRandomFile(byteCount: number): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'media-'));
  registerCleanup(async () => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'file');
  writeFileSync(filePath, randomBytes(byteCount));
  return filePath;
}
