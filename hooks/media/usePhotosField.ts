import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { PhotoSource } from '@/services/photoPicker/types';

import { type PhotoUpload, usePhotoUploads } from './usePhotoUploads';

export interface PhotosFieldOptions {
  /** The stored photos. A new one joins them when its upload completes. */
  urls: string[];
  onChange: (urls: string[]) => void;
  /** With 1, a new photo replaces the current one. */
  maxCount: number;
  /**
   * Whether a document or a draft may refer to `urls`: pass `!mutation.isIdle`. Until then,
   * leaving the form removes its uploads; afterwards the server removes those that are unused.
   */
  isSubmitted: boolean;
  /** Reports whether a photo is still uploading, so that the form can disable its submit. */
  onUploadingChange: (isUploading: boolean) => void;
}

interface PhotosFieldState {
  uploads: PhotoUpload[];
  /** How many more photos the user can pick. */
  freeCount: number;
  pickError: unknown;
  pickPhotos(source: PhotoSource): Promise<void>;
  removePhoto(url: string): void;
  retryUpload(upload: PhotoUpload): void;
  cancelUpload(upload: PhotoUpload): void;
}

export function usePhotosField(options: PhotosFieldOptions): PhotosFieldState {
  const { urls, onChange, maxCount, isSubmitted, onUploadingChange } = options;
  const { mediaStore, photoPicker } = useServices();
  const [pickError, setPickError] = useState<unknown>(null);
  const [unsavedUrls] = useState(() => new Set<string>());
  // Two uploads can complete between renders, so each change builds on the previous one.
  const urlsRef = useRef(urls);

  function discardIfUnsaved(url: string): void {
    // The server's sweep removes the file if this request fails.
    if (unsavedUrls.delete(url)) mediaStore.removeFile(url).catch(() => undefined);
  }

  function setUrls(nextUrls: string[]): void {
    urlsRef.current.filter((url) => !nextUrls.includes(url)).forEach(discardIfUnsaved);
    urlsRef.current = nextUrls;
    onChange(nextUrls);
  }

  const { uploads, startUploads, retryUpload, cancelUpload } = usePhotoUploads((url) => {
    unsavedUrls.add(url);
    setUrls(maxCount === 1 ? [url] : [...urlsRef.current, url]);
  });
  const isUploading = uploads.some(({ error }) => error === null);
  const freeCount = maxCount - uploads.length - (maxCount === 1 ? 0 : urls.length);

  useEffect(() => {
    urlsRef.current = urls;
    if (isSubmitted) unsavedUrls.clear();
  });

  const reportUploading = useEffectEvent(onUploadingChange);
  useEffect(() => reportUploading(isUploading), [isUploading]);

  const discardUnsaved = useEffectEvent(() => unsavedUrls.forEach(discardIfUnsaved));
  useEffect(() => () => discardUnsaved(), []);

  return {
    uploads,
    freeCount,
    pickError,
    async pickPhotos(source) {
      setPickError(null);
      await photoPicker.pickPhotos(source, freeCount).then(startUploads, setPickError);
    },
    removePhoto: (url) => setUrls(urls.filter((otherUrl) => otherUrl !== url)),
    retryUpload,
    cancelUpload,
  };
}
