import { useEffect, useRef, useState } from 'react';

import { RefusalError } from '@/domain/refusal';
import { useServices } from '@/hooks/useServices';
import type { LocalPhoto } from '@/services/media/types';

/** A picked photo that has no URL yet. */
export interface PhotoUpload {
  id: number;
  originalUri: string;
  /** `null` until the photo is resized. */
  photo: LocalPhoto | null;
  fraction: number;
  error: unknown;
  controller: AbortController;
}

interface PhotoUploads {
  uploads: PhotoUpload[];
  startUploads(originalUris: string[]): void;
  retryUpload(upload: PhotoUpload): void;
  cancelUpload(upload: PhotoUpload): void;
}

/**
 * Resizes and uploads photos one at a time, which keeps their order and bounds the memory for
 * bitmaps. Unmounting cancels them.
 */
export function usePhotoUploads(onUploaded: (url: string) => void): PhotoUploads {
  const { mediaStore, photoPicker } = useServices();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const queueRef = useRef(Promise.resolve());
  const nextIdRef = useRef(0);
  const latestRef = useRef({ uploads, onUploaded });

  useEffect(() => {
    latestRef.current = { uploads, onUploaded };
  });
  useEffect(
    () => () => latestRef.current.uploads.forEach(({ controller }) => controller.abort()),
    [],
  );

  function updateUpload(id: number, fields: Partial<PhotoUpload>): void {
    setUploads((items) => items.map((item) => (item.id === id ? { ...item, ...fields } : item)));
  }

  function dropUpload(id: number): void {
    setUploads((items) => items.filter((item) => item.id !== id));
  }

  function preparePhoto(uri: string): Promise<LocalPhoto> {
    return photoPicker.preparePhoto(uri).catch((error: unknown) => {
      throw new RefusalError('photo_unreadable', `Decoding the photo failed: ${String(error)}`);
    });
  }

  async function runUpload({ id, originalUri, photo, controller }: PhotoUpload): Promise<void> {
    const { signal } = controller;
    if (signal.aborted) return;
    const preparedPhoto = photo ?? (await preparePhoto(originalUri));
    updateUpload(id, { photo: preparedPhoto });
    const { url } = await mediaStore.uploadFile(preparedPhoto, {
      signal,
      onProgress: (fraction) => updateUpload(id, { fraction }),
    });
    if (signal.aborted) return mediaStore.removeFile(url);
    dropUpload(id);
    latestRef.current.onUploaded(url);
  }

  function enqueueUpload(upload: PhotoUpload): void {
    queueRef.current = queueRef.current.then(() =>
      runUpload(upload).catch((error: unknown) => updateUpload(upload.id, { error })),
    );
  }

  return {
    uploads,
    startUploads(originalUris) {
      const newUploads = originalUris.map((originalUri) => ({
        id: nextIdRef.current++,
        originalUri,
        photo: null,
        fraction: 0,
        error: null,
        controller: new AbortController(),
      }));
      setUploads((items) => [...items, ...newUploads]);
      newUploads.forEach(enqueueUpload);
    },
    retryUpload(upload) {
      updateUpload(upload.id, { fraction: 0, error: null });
      enqueueUpload(upload);
    },
    cancelUpload({ id, controller }) {
      controller.abort();
      dropUpload(id);
    },
  };
}
