import { File, FileMode } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { eraseVideoMetadata } from '@/domain/media/eraseVideoMetadata';
import { VIDEO_CONTENT_TYPES } from '@/domain/media/mediaFile';
import { VIDEO_LIMITS } from '@/domain/reels/videoLimits';
import { RefusalError } from '@/domain/refusal';
import { applyTimeout } from '@/domain/time/timeout';
import { requireCameraPermission } from '@/services/photoPicker/cameraPermission';
import { preparePhoto } from '@/services/photoPicker/preparePhoto';

import type { VideoPicker } from './types';

const LOAD_TIMEOUT_MS = 15_000;

/** iOS returns no thumbnail before then, and its `replaceAsync` resolves too early to tell. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    function checkStatus(): void {
      if (player.status === 'readyToPlay') resolve();
      if (player.status === 'error') reject(new Error('The player status is error'));
    }
    player.addListener('statusChange', checkStatus);
    checkStatus();
  });
}

async function recordVideo(): Promise<ImagePickerResult> {
  await requireCameraPermission();
  return launchCameraAsync({ mediaTypes: 'videos', videoMaxDuration: VIDEO_LIMITS.maxSeconds });
}

/** On both platforms the picker returns a copy in the app's cache, never the gallery's file. */
function erasePickedMetadata(file: File): void {
  const handle = file.open(FileMode.ReadWrite);
  try {
    eraseVideoMetadata(handle, file.size);
  } finally {
    handle.close();
  }
}

export const videoPicker: VideoPicker = {
  async pickVideo(source) {
    const { assets } = await (source === 'camera'
      ? recordVideo()
      : launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true }));
    const asset = assets?.[0];
    if (!asset) return null;

    const { uri, mimeType, duration } = asset;
    const contentType = VIDEO_CONTENT_TYPES.find((type) => type === (mimeType ?? 'video/mp4'));
    if (!contentType) throw new RefusalError('reel_not_video', `Unsupported mimeType ${mimeType}`);
    const file = new File(uri);
    erasePickedMetadata(file);
    // Both platforms report `duration` in milliseconds. If it is unknown, the server decides.
    const metadata = { durationMs: duration ?? 0, byteCount: file.size };
    return { video: { kind: 'video', uri, contentType }, ...metadata };
  },

  async createThumbnail(uri) {
    const player = createVideoPlayer(uri);
    try {
      await applyTimeout(waitUntilReady(player), LOAD_TIMEOUT_MS);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error('generateThumbnailsAsync returned no frame');
      return await preparePhoto(frame).finally(() => frame.release());
    } finally {
      player.release();
    }
  },

  hasFile: (uri) => new File(uri).exists,
};
