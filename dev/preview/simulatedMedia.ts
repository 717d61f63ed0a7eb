import { RefusalError } from '@/domain/refusal';
import { assertNotCancelled } from '@/services/media/cancellation';
import type { MediaStore } from '@/services/media/types';
import { photoPicker } from '@/services/photoPicker/photoPicker';
import type { PhotoPicker, PhotoSource } from '@/services/photoPicker/types';

const STALLED_FRACTION = 0.6;
const POLL_INTERVAL_MS = 100;

/** Refuses the camera while the `camera` item of `localStorage` is `refused`. */
export function assertSourceAllowed(source: PhotoSource): void {
  if (source === 'camera' && localStorage.getItem('camera') === 'refused') {
    throw new RefusalError('camera_refused', 'localStorage.camera is refused');
  }
}

export const browserPhotoPicker: PhotoPicker = {
  ...photoPicker,
  async pickPhotos(source, maxCount) {
    assertSourceAllowed(source);
    return photoPicker.pickPhotos(source, maxCount);
  },
};

/**
 * An upload of the kind that the `stalledUpload` item of `localStorage` names waits until the item
 * changes. Any upload fails while the `upload` item is `failing`.
 */
export function addUploadSimulation(mediaStore: MediaStore): MediaStore {
  return {
    ...mediaStore,
    async uploadFile(file, options = {}) {
      while (localStorage.getItem('stalledUpload') === file.kind) {
        assertNotCancelled(options.signal);
        options.onProgress?.(STALLED_FRACTION);
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      if (localStorage.getItem('upload') === 'failing') {
        throw new RefusalError('upload_failed', 'localStorage.upload is failing');
      }
      return mediaStore.uploadFile(file, options);
    },
  };
}
