import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { RefusalError } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time/durations';
import { applyTimeout } from '@/domain/time/timeout';

import type { DeviceLocation } from './types';

const FIX_TIMEOUT_MS = 12_000;
const RECENT_FIX_OPTIONS = { maxAge: MINUTE_MS, requiredAccuracy: 200 };

async function getFix(): Promise<LocationObject> {
  const recentFix = await getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
  return (
    recentFix ??
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
  );
}

export const deviceLocation: DeviceLocation = {
  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },
  async getPosition() {
    // iOS also reports the permission as denied while location services are off.
    if (!(await hasServicesEnabledAsync())) {
      throw new RefusalError('location_disabled', 'Location services are disabled');
    }
    if (!(await getForegroundPermissionsAsync()).granted) {
      throw new RefusalError('location_denied', 'The location permission is not granted');
    }
    try {
      const { coords } = await applyTimeout(getFix(), FIX_TIMEOUT_MS);
      return { lat: coords.latitude, lng: coords.longitude };
    } catch (error) {
      throw new RefusalError('location_unavailable', `No position fix: ${String(error)}`);
    }
  },
};
