import type { UploadTarget } from '@/domain/media/endpoints';
import type { MediaStatus, VideoContentType } from '@/domain/media/mediaFile';

/** Both versions of a photo on the device, encoded as `PHOTO_CONTENT_TYPE`. */
export interface LocalPhoto {
  kind: 'photo';
  uri: string;
  smallUri: string;
}

export interface LocalVideo {
  kind: 'video';
  uri: string;
  contentType: VideoContentType;
}

export interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting it rejects the upload with the reason `upload_cancelled`. */
  signal?: AbortSignal;
}

export interface MediaStore {
  /** Resolves, once the whole file is stored, with the URL to save in a document. */
  uploadFile(file: LocalPhoto | LocalVideo, options?: UploadOptions): Promise<{ url: string }>;
  /** Removes one of the user's own uploads. For any other URL it does nothing. */
  removeFile(url: string): Promise<void>;
  getStatus(url: string): Promise<MediaStatus>;
  /** Returns the address to load for a stored URL, or `null` for one that is not this store's. */
  resolveUrl(url: string): string | null;
}

/** Sends local files over HTTP without loading them into memory. */
export interface FileTransport {
  getByteCount(uri: string): number;
  /** Resolves with the response's HTTP status. */
  putFile(uri: string, target: UploadTarget, options: UploadOptions): Promise<number>;
}
