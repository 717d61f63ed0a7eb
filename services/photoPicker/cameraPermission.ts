import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { RefusalError } from '@/domain/refusal';

/** Requests the permission, and rejects with the reason `camera_refused` without it. */
export async function requireCameraPermission(): Promise<void> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new RefusalError('camera_refused', `The camera permission is ${status}`);
}
