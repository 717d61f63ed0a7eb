import type { Firestore } from 'firebase-admin/firestore';

import type { VideoMetadata } from '@/domain/reels/videoLimits';
import { RefusalError } from '@/domain/refusal';

import type { ObjectStorage } from '../media/objectStorage';
import { findOwnedFile } from '../media/ownedFiles';
import { type ByteRangeReader, readVideoDuration } from './readVideoDuration';

const INSPECTION_TIMEOUT_MS = 40_000;

/** Refuses a URL that is not a complete video which `userId` uploaded. */
export type VideoInspector = (
  caller: { firestore: Firestore; userId: string },
  url: string,
) => Promise<VideoMetadata>;

function createRangeReader(signedUrl: string): ByteRangeReader {
  const signal = AbortSignal.timeout(INSPECTION_TIMEOUT_MS);
  return async (start, end) => {
    try {
      const headers = { Range: `bytes=${start}-${end - 1}` };
      const response = await fetch(signedUrl, { headers, signal });
      if (response.status !== 206) throw new Error(`Expected status 206, not ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    } catch (error) {
      throw new RefusalError('upload_failed', `Reading the upload failed: ${String(error)}`);
    }
  };
}

export function createVideoInspector(storage: ObjectStorage): VideoInspector {
  return async ({ firestore, userId }, url) => {
    const file = await findOwnedFile(firestore, userId, url);
    const key = file?.kind === 'video' ? file.objectKeys[0] : undefined;
    const byteCount = key === undefined ? null : await storage.getByteCount(key);
    if (key === undefined || byteCount === null) {
      throw new RefusalError('reel_file_missing', 'videoUrl is not a stored video of the caller');
    }
    const readRange = createRangeReader(await storage.signDownload(key));
    return { byteCount, durationMs: await readVideoDuration(readRange, byteCount) };
  };
}
