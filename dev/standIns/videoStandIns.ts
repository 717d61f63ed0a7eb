import { useEffect } from 'react';

import type { VideoPicker, VideoPlayerProps } from '@/services/video/types';

/** A player that loads at once and draws nothing. Tests find each instance and read its props. */
export function VideoPlayerStandIn({ onStatusChange }: VideoPlayerProps): null {
  useEffect(() => onStatusChange?.('ready'), [onStatusChange]);
  return null;
}

/** A picker whose user always selects the same short clip. */
export const videoPickerStandIn: VideoPicker = {
  pickVideo: async () => ({
    video: { kind: 'video', uri: 'file:///picked.mp4', contentType: 'video/mp4' },
    durationMs: 6000,
    byteCount: 100_000,
  }),
  createThumbnail: async (uri) => ({ kind: 'photo', uri: `${uri}.jpg`, smallUri: `${uri}.jpg` }),
  hasFile: () => true,
};
