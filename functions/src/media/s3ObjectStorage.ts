import { AwsClient } from 'aws4fetch';

import type { ObjectStorage } from './objectStorage';
import { parseStorageSettings, type StorageSettings } from './storageSettings';

/** The storage checks the expiry when a request starts, so a slow upload can outlast it. */
const SIGNATURE_LIFETIME_SECONDS = 900;
const REQUEST_TIMEOUT_MS = 10_000;

async function signUrl(
  settings: StorageSettings,
  method: string,
  key: string,
  headers: Record<string, string> = {},
): Promise<string> {
  const client = new AwsClient({
    accessKeyId: settings.MEDIA_ACCESS_KEY_ID,
    secretAccessKey: settings.MEDIA_SECRET_ACCESS_KEY,
    region: settings.MEDIA_REGION,
    service: 's3',
  });
  const url = `${settings.MEDIA_BUCKET_URL}/${key}?X-Amz-Expires=${SIGNATURE_LIFETIME_SECONDS}`;
  // Without `allHeaders`, the signature leaves out Content-Length and Content-Type.
  const aws = { signQuery: true, allHeaders: true };
  return (await client.sign(url, { method, headers, aws })).url;
}

/** Resolves with `null` for status 404, and rejects for any other failure. */
async function sendRequest(
  settings: StorageSettings,
  method: 'HEAD' | 'DELETE',
  key: string,
): Promise<Headers | null> {
  const response = await fetch(await signUrl(settings, method, key), {
    method,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`${method} of object ${key} returned ${response.status}`);
  return response.headers;
}

/** Reads the settings at each use, because deployment loads this module without its secrets. */
export function createS3ObjectStorage(
  environment: Record<string, string | undefined>,
): ObjectStorage {
  const getSettings = (): StorageSettings => parseStorageSettings(environment);
  return {
    getPublicUrl: (key) => `${getSettings().MEDIA_BASE_URL}/${key}`,

    async signUpload({ key, contentType, byteCount }) {
      // If-None-Match keeps the URL from replacing a file that the server has already inspected.
      const headers = { 'Content-Type': contentType, 'If-None-Match': '*' };
      const signedHeaders = { ...headers, 'Content-Length': String(byteCount) };
      return { url: await signUrl(getSettings(), 'PUT', key, signedHeaders), headers };
    },

    signDownload: (key) => signUrl(getSettings(), 'GET', key),

    async getByteCount(key) {
      const headers = await sendRequest(getSettings(), 'HEAD', key);
      return headers && Number(headers.get('Content-Length'));
    },

    async removeObject(key) {
      await sendRequest(getSettings(), 'DELETE', key);
    },
  };
}
