import { getDocumentAsync } from 'expo-document-picker';

import { PHOTO_CONTENT_TYPE, VIDEO_CONTENT_TYPES } from '@/domain/media/mediaFile';
import { RefusalError } from '@/domain/refusal';
import type { VideoPicker, WifiWatcher } from '@/services/video/types';

import { assertSourceAllowed } from './simulatedMedia';

const pickedUris = new Set<string>();

function loadVideo(src: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { src, currentTime: 0.01 });
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new RefusalError('reel_not_video', `Cannot decode ${src}`));
  });
}

/** Picks with the browser's dialog, for the camera too. */
export const browserVideoPicker: VideoPicker = {
  async pickVideo(source) {
    assertSourceAllowed(source);
    const { assets } = await getDocumentAsync({ type: [...VIDEO_CONTENT_TYPES], base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    pickedUris.add(uri);
    const { duration } = await loadVideo(uri);
    const video = { kind: 'video', uri, contentType: 'video/mp4' } as const;
    return { video, durationMs: duration * 1000, byteCount: file.size };
  },

  async createThumbnail(videoUri) {
    const video = await loadVideo(videoUri);
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    const uri = canvas.toDataURL(PHOTO_CONTENT_TYPE);
    return { kind: 'photo', uri, smallUri: uri };
  },

  hasFile: (uri) => pickedUris.has(uri),
};

/** A browser hides its connection type. The `connection` item of `localStorage` simulates one. */
export const watchBrowserWifi: WifiWatcher = (onChange) => {
  onChange(localStorage.getItem('connection') !== 'cellular');
  return () => undefined;
};
