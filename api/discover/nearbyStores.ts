import { collection, where } from 'firebase/firestore';

import { createRangeReader } from '@/api/geo/ranges';
import { type Circle, containsCircle, getDistanceKm, isInCircle } from '@/domain/geo/coordinates';
import { findNearest, type NearestCursor, type NearestPage } from '@/domain/geo/nearest';
import type { RangeReader } from '@/domain/geo/rangeReader';
import { type Store, storeSchema } from '@/domain/stores/store';
import { matchesFilters, type StoreFilters } from '@/domain/stores/storeFilters';
import type { Backend } from '@/services/backend/types';

const MAP_PAGE_SIZE = 150;
const MAP_MAX_READ_COUNT = 500;

export const nearbyStoreKeys = {
  all: ['nearbyStores'] as const,
  list: (area: Circle, filters: StoreFilters) => ['nearbyStores', 'list', area, filters] as const,
  map: (area: Circle, visibleArea: Circle, filters: StoreFilters) =>
    ['nearbyStores', 'map', area, visibleArea, filters] as const,
  lastList: ['lastNearbyStores'] as const,
};

function createStoreReader(backend: Backend, { category }: StoreFilters): RangeReader<Store> {
  const filters = [
    where('status', '==', 'active'),
    where('moderationStatus', '==', 'visible'),
    ...(category ? [where('category', '==', category)] : []),
  ];
  return createRangeReader(backend, collection(backend.firestore, 'stores'), filters, storeSchema);
}

export function fetchNearbyStores(
  backend: Backend,
  area: Circle,
  filters: StoreFilters,
  cursor: NearestCursor<Store> | null = null,
): Promise<NearestPage<Store>> {
  const now = new Date();
  return findNearest(createStoreReader(backend, filters), {
    area,
    cursor,
    isMatch: (store) => matchesFilters(store, filters, now),
  });
}

export interface MapStores {
  stores: Store[];
  /** The part of the visible area in which no store is missing. */
  loadedArea: Circle;
  isComplete: boolean;
}

/** Returns the stores of `area` that are nearest to the centre of `visibleArea`. */
export async function fetchMapStores(
  backend: Backend,
  area: Circle,
  visibleArea: Circle,
  filters: StoreFilters,
): Promise<MapStores> {
  if (getDistanceKm(area.center, visibleArea.center) > area.radiusKm + visibleArea.radiusKm) {
    return { stores: [], loadedArea: visibleArea, isComplete: true };
  }

  const now = new Date();
  const queryArea = containsCircle(visibleArea, area) ? area : visibleArea;
  const { items, nextCursor, searchedRadiusKm } = await findNearest(
    createStoreReader(backend, filters),
    {
      area: queryArea,
      pageSize: MAP_PAGE_SIZE,
      maxReadCount: MAP_MAX_READ_COUNT,
      isMatch: (store) => isInCircle(store, area) && matchesFilters(store, filters, now),
    },
  );
  const isComplete = nextCursor === null;
  return {
    stores: items,
    loadedArea: isComplete ? visibleArea : { ...queryArea, radiusKm: searchedRadiusKm },
    isComplete,
  };
}
