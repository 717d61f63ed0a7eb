import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => new Promise(() => undefined),
}));

function setDeviceState(isEnabled: boolean, granted: boolean): void {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ granted } as Location.LocationPermissionResponse);
}

afterEach(() => jest.useRealTimers());

describe('deviceLocation.getPosition', () => {
  it('refuses when location services are disabled', async () => {
    setDeviceState(false, false);

    await expect(deviceLocation.getPosition()).rejects.toMatchObject({
      reason: 'location_disabled',
    });
  });

  it('refuses without the permission', async () => {
    setDeviceState(true, false);

    await expect(deviceLocation.getPosition()).rejects.toMatchObject({ reason: 'location_denied' });
  });

  it('refuses when the position request times out', async () => {
    jest.useFakeTimers();
    setDeviceState(true, true);

    const result = deviceLocation.getPosition().catch((error: unknown) => error);
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ reason: 'location_unavailable' });
  });
});
