import { isStoreOpen } from '@/domain/hours/openStatus';

import type { Category } from './category';
import type { StoreSummary } from './storeSummary';

export interface StoreFilters {
  category: Category | null;
  isOpenNow: boolean;
}

export const NO_STORE_FILTERS: StoreFilters = { category: null, isOpenNow: false };

export function hasActiveFilter({ category, isOpenNow }: StoreFilters): boolean {
  return category !== null || isOpenNow;
}

/** "Open now" leaves out a store whose hours are unknown. */
export function matchesFilters(
  store: Pick<StoreSummary, 'category' | 'hours' | 'timeZone'>,
  filters: StoreFilters,
  now: Date,
): boolean {
  if (filters.category !== null && store.category !== filters.category) return false;
  return !filters.isOpenNow || isStoreOpen(store.hours, store.timeZone, now) === true;
}
