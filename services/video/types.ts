import type { VideoMetadata } from '@/domain/reels/videoLimits';
import type { LocalPhoto, LocalVideo } from '@/services/media/types';
import type { PhotoSource } from '@/services/photoPicker/types';

export type VideoStatus = 'loading' | 'ready' | 'error';

/** A looping player that fills its parent and is transparent until it has a frame. */
export interface VideoPlayerProps {
  uri: string;
  isPlaying: boolean;
  isMuted: boolean;
  contentFit: 'cover' | 'contain';
  onStatusChange?: (status: VideoStatus) => void;
  /** Receives the position as a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface PickedVideo extends VideoMetadata {
  video: LocalVideo;
}

export interface VideoPicker {
  /**
   * Resolves with a copy of the video that has no location metadata, or `null` if the user cancels.
   * Rejects with the reason `camera_refused` without the permission.
   */
  pickVideo(source: PhotoSource): Promise<PickedVideo | null>;
  createThumbnail(uri: string): Promise<LocalPhoto>;
  /** Picked files are in the cache directory, which the system may clear. */
  hasFile(uri: string): boolean;
}

/** Reports whether the connection is Wi-Fi, now and at each change. Returns the unsubscribe function. */
export type WifiWatcher = (onChange: (isOnWifi: boolean) => void) => () => void;
