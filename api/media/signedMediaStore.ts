import { callEndpoint } from '@/api/core/callEndpoint';
import {
  getMediaStatusEndpoint,
  removeMediaEndpoint,
  signUploadEndpoint,
  type UploadRequest,
  type UploadTarget,
} from '@/domain/media/endpoints';
import { RefusalError } from '@/domain/refusal';
import type { Backend } from '@/services/backend/types';
import { assertNotCancelled } from '@/services/media/cancellation';
import type {
  FileTransport,
  LocalPhoto,
  LocalVideo,
  MediaStore,
  UploadOptions,
} from '@/services/media/types';

function buildUploadRequest(
  transport: FileTransport,
  file: LocalPhoto | LocalVideo,
): UploadRequest {
  const byteCount = transport.getByteCount(file.uri);
  if (file.kind === 'video') return { kind: 'video', byteCount, contentType: file.contentType };
  const smallByteCount = transport.getByteCount(file.smallUri);
  return { kind: 'photo', byteCount, smallByteCount };
}

async function sendFile(
  transport: FileTransport,
  uri: string,
  target: UploadTarget,
  options: UploadOptions,
): Promise<void> {
  const status = await transport.putFile(uri, target, options).catch((error: unknown) => {
    assertNotCancelled(options.signal);
    throw new RefusalError('upload_failed', `The upload request failed: ${String(error)}`);
  });
  if (status < 200 || status > 299) {
    throw new RefusalError('upload_failed', `The object storage returned status ${status}`);
  }
}

/** Uploads to the operator's object storage, with requests that the functions sign. */
export function createSignedMediaStore(
  backend: Backend,
  transport: FileTransport,
  baseUrl: string,
): MediaStore {
  return {
    async uploadFile(file, { onProgress, signal } = {}) {
      assertNotCancelled(signal);
      const request = buildUploadRequest(transport, file);
      const { url, target, smallTarget } = await callEndpoint(backend, signUploadEndpoint, request);
      if (file.kind === 'photo' && smallTarget) {
        await sendFile(transport, file.smallUri, smallTarget, { signal });
      }
      await sendFile(transport, file.uri, target, { onProgress, signal });
      return { url };
    },

    async removeFile(url) {
      await callEndpoint(backend, removeMediaEndpoint, { url });
    },

    getStatus: (url) => callEndpoint(backend, getMediaStatusEndpoint, { url }),

    // A path with `..` or an escape could leave `baseUrl` for another bucket on the same host.
    resolveUrl: (url) =>
      url.startsWith(baseUrl) && /^\/\w+(\.\w+)+$/.test(url.slice(baseUrl.length)) ? url : null,
  };
}
