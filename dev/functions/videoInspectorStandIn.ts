import type { VideoInspector } from '@/functions/src/reels/videoInspector';

/** The development media stores keep files on the device, so every video counts as a short clip. */
export const videoInspectorStandIn: VideoInspector = async () => ({
  durationMs: 6000,
  byteCount: 100_000,
});
