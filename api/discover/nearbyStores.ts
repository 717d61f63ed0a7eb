import { collection, where } from 'firebase/firestore';

import { createRangeCounter, createRangeReader } from '@/api/geo/ranges';
import type { Circle } from '@/domain/geo/coordinates';
import { findMapContent, type MapContent, type MapSource } from '@/domain/geo/mapContent';
import { findNearest, type NearestCursor, type NearestPage } from '@/domain/geo/nearest';
import type { Viewport } from '@/domain/geo/viewport';
import type { Category } from '@/domain/stores/category';
import { type Store, storeSchema } from '@/domain/stores/store';
import { matchesFilters, type StoreFilters } from '@/domain/stores/storeFilters';
import type { Backend } from '@/services/backend/types';

export const nearbyStoreKeys = {
  all: ['nearbyStores'] as const,
  list: (area: Circle, filters: StoreFilters) => ['nearbyStores', 'list', area, filters] as const,
  map: (area: Circle, viewport: Viewport | null, category: Category | null) =>
    ['nearbyStores', 'map', area, viewport, category] as const,
  lastList: ['lastNearbyStores'] as const,
};

function createStoreSource(backend: Backend, category: Category | null): MapSource<Store> {
  const stores = collection(backend.firestore, 'stores');
  const filters = [
    where('status', '==', 'active'),
    where('moderationStatus', '==', 'visible'),
    ...(category ? [where('category', '==', category)] : []),
  ];
  return {
    readRanges: createRangeReader(backend, stores, filters, storeSchema),
    countRanges: createRangeCounter(backend, stores, filters),
  };
}

export function fetchNearbyStores(
  backend: Backend,
  area: Circle,
  filters: StoreFilters,
  cursor: NearestCursor<Store> | null = null,
): Promise<NearestPage<Store>> {
  const now = new Date();
  return findNearest(createStoreSource(backend, filters.category).readRanges, {
    area,
    cursor,
    isMatch: (store) => matchesFilters(store, filters, now),
  });
}

export interface MapStores extends MapContent<Store> {
  /** The category that `cells` count. */
  category: Category | null;
}

export async function fetchMapStores(
  backend: Backend,
  area: Circle,
  viewport: Viewport,
  category: Category | null,
): Promise<MapStores> {
  const content = await findMapContent(createStoreSource(backend, category), area, viewport);
  return { ...content, category };
}
