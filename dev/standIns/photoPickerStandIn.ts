import type { PhotoPicker } from '@/services/photoPicker/types';

/** A picker whose user always selects one photo. */
export const photoPickerStandIn: PhotoPicker = {
  pickPhotos: async () => ['file:///picked.jpg'],
  preparePhoto: async (uri) => ({ kind: 'photo', uri, smallUri: uri }),
};
