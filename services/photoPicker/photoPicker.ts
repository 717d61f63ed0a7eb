import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { requireCameraPermission } from './cameraPermission';
import { preparePhoto } from './preparePhoto';
import type { PhotoPicker } from './types';

async function launchCamera(): Promise<ImagePickerResult> {
  await requireCameraPermission();
  return launchCameraAsync({ mediaTypes: 'images' });
}

/** The system's picker runs outside the app, so it needs no permission. */
function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
    // Some Android pickers ignore `selectionLimit`.
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  preparePhoto,
};
