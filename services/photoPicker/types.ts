import type { LocalPhoto } from '@/services/media/types';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves with the originals' URIs, or none if the user cancels. Rejects with the reason
   * `camera_refused` without the permission.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Resizes and re-encodes an image, which drops its EXIF data. */
  preparePhoto(uri: string): Promise<LocalPhoto>;
}
