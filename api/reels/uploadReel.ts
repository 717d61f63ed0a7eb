import { callEndpoint } from '@/api/core/callEndpoint';
import { confirmReelEndpoint } from '@/domain/reels/reel';
import type { ReelFiles } from '@/domain/reels/reelFiles';
import { isInvalidVideoError } from '@/domain/reels/videoLimits';
import { RefusalError } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time/durations';
import { assertNotCancelled } from '@/services/media/cancellation';
import type { UploadOptions } from '@/services/media/types';
import type { Services } from '@/services/services';

import { markReelFailed, updateReel } from './ownReels';

const CONFIRM_TIMEOUT_MS = MINUTE_MS;

type UploadServices = Pick<Services, 'backend' | 'mediaStore'>;

interface ReelUploadRequest extends UploadOptions {
  reelId: string;
  files: ReelFiles;
  onVideoStored?: (url: string) => void;
}

/** Resolves with the video's URL. What an earlier attempt stored is not sent again. */
async function storeFiles(
  { backend, mediaStore }: UploadServices,
  { reelId, files, signal, onProgress }: ReelUploadRequest,
): Promise<string> {
  const { uploadedVideoUrl } = files;
  if (uploadedVideoUrl && (await mediaStore.getStatus(uploadedVideoUrl)) === 'uploaded') {
    return uploadedVideoUrl;
  }
  const thumbnail = await mediaStore.uploadFile(files.thumbnail, { signal });
  await updateReel(backend, reelId, { thumbUrl: thumbnail.url });
  return (await mediaStore.uploadFile(files.video, { signal, onProgress })).url;
}

/** Uploads a processing reel's files and has the server confirm it. A failure marks it failed. */
export async function uploadReel(
  services: UploadServices,
  request: ReelUploadRequest,
): Promise<void> {
  const { backend, mediaStore } = services;
  const { reelId, signal, onVideoStored } = request;
  let videoUrl: string | undefined;
  try {
    videoUrl = await storeFiles(services, request);
    assertNotCancelled(signal);
    onVideoStored?.(videoUrl);
    await callEndpoint(backend, confirmReelEndpoint, { reelId, videoUrl }, CONFIRM_TIMEOUT_MS);
  } catch (error) {
    if (signal?.aborted) throw error;
    // The wording of `rate_limited` needs the time to wait, which a failed reel does not store.
    const hasStorableReason = error instanceof RefusalError && error.reason !== 'rate_limited';
    // Both fail without a connection; the scheduled functions then do the same.
    await Promise.allSettled([
      markReelFailed(backend, reelId, hasStorableReason ? error.reason : 'upload_failed'),
      videoUrl && isInvalidVideoError(error) && mediaStore.removeFile(videoUrl),
    ]);
    throw error;
  }
}
