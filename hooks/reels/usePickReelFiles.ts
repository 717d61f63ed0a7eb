import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ReelFiles } from '@/domain/reels/reelFiles';
import { assertVideoLimits, type VideoMetadata } from '@/domain/reels/videoLimits';
import { RefusalError } from '@/domain/refusal';
import { useServices } from '@/hooks/useServices';
import type { PhotoSource } from '@/services/photoPicker/types';

export interface PickedReel extends VideoMetadata {
  files: ReelFiles;
}

/** Records or picks a video, refuses one past the limits, and generates its thumbnail. */
export function usePickReelFiles(
  onPicked: (picked: PickedReel) => void,
): UseMutationResult<void, Error, PhotoSource> {
  const { videoPicker } = useServices();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(source) {
      const picked = await videoPicker.pickVideo(source);
      if (!picked) return;
      const { video, ...metadata } = picked;
      assertVideoLimits(metadata);
      const thumbnail = await videoPicker.createThumbnail(video.uri).catch((error: unknown) => {
        throw new RefusalError('reel_not_video', `Decoding the video failed: ${String(error)}`);
      });
      onPicked({ files: { video, thumbnail }, ...metadata });
    },
  });
}
