import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { Coordinates } from '@/domain/geo/coordinates';
import { RefusalError } from '@/domain/refusal';
import type { Store } from '@/domain/stores/store';
import type { DeviceLocation } from '@/services/deviceLocation/types';

import { getAdminFirestore } from './adminSdk';
import { buildStore } from './builders/store';
import { writeDocument } from './documents';

export const WITHOUT_LOCATION = {
  locationMode: null,
  homeLat: null,
  homeLng: null,
  homeLabel: null,
};

export const refusedLocation: DeviceLocation = {
  requestPermission: () => Promise.resolve(),
  getPosition: () => Promise.reject(new RefusalError('location_denied', 'Permission denied')),
};

export function writeStore(
  name: string,
  position: Coordinates,
  overrides: Partial<Store> = {},
): Promise<Store> {
  const store = buildStore({ id: randomUUID(), name, ...position, ...overrides });
  return writeDocument(getAdminFirestore(), 'stores', store);
}

export function getShopNames(): string[] {
  return screen.queryAllByText(/ Shop$/).map((element) => element.props.children);
}
