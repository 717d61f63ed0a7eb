import type { UploadTarget } from '@/domain/media/endpoints';

export interface ObjectDescription {
  key: string;
  contentType: string;
  byteCount: number;
}

/** The operator's bucket. */
export interface ObjectStorage {
  getPublicUrl(key: string): string;
  /** Signs a request that can create `key` once, with exactly this size and type. */
  signUpload(object: ObjectDescription): Promise<UploadTarget>;
  /** Signs a URL for `GET` requests, ranged ones too, such as those that inspect a video. */
  signDownload(key: string): Promise<string>;
  /** Resolves with `null` if the object does not exist. */
  getByteCount(key: string): Promise<number | null>;
  /** Succeeds for an object that does not exist. */
  removeObject(key: string): Promise<void>;
}
