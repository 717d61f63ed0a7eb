import { type Circle, getDistanceKm } from '@/domain/geo/coordinates';
import { isStoreOpen } from '@/domain/hours/openStatus';
import { getOfferPhase } from '@/domain/offers/offer';
import type { Category } from '@/domain/stores/category';

import type { SearchableListing, ListingScope } from './listingIndex';

export interface SearchFilters {
  category: Category | null;
  priceMax: number | null;
  isInStock: boolean;
  isOpenNow: boolean;
}

export const NO_FILTERS: SearchFilters = {
  category: null,
  priceMax: null,
  isInStock: false,
  isOpenNow: false,
};

export function hasActiveFilter({
  category,
  priceMax,
  isInStock,
  isOpenNow,
}: SearchFilters): boolean {
  return category !== null || priceMax !== null || isInStock || isOpenNow;
}

export interface SearchRequest {
  keywords: string[];
  area: Circle;
  filters: SearchFilters;
  blockedStoreIds: string[];
  /** Multiplies the number of results and reads. It starts at 1. */
  pageCount: number;
}

/** The price ceiling applies to priced products only, and `isInStock` to products only. */
function matchesOwnFields(
  listing: SearchableListing,
  filters: SearchFilters,
  now: number,
): boolean {
  if (listing.type === 'offer') return getOfferPhase(listing, now) === 'active';
  if (listing.type === 'store') return true;
  const isAffordable = (listing.price ?? 0) <= (filters.priceMax ?? Infinity);
  return isAffordable && !(filters.isInStock && listing.availability === 'out');
}

export function matchesRequest(
  listing: SearchableListing,
  { area, filters, blockedStoreIds }: SearchRequest,
  now: number,
): boolean {
  return (
    getDistanceKm(area.center, listing) <= area.radiusKm &&
    !blockedStoreIds.includes(listing.storeId) &&
    (filters.category === null || listing.category === filters.category) &&
    matchesOwnFields(listing, filters, now) &&
    (!filters.isOpenNow || isStoreOpen(listing.hours, listing.timeZone, new Date(now)) === true)
  );
}

/** Splits the listings into scopes that are read apart, so that none can fill another's limit. */
export function buildScopes({ category, priceMax }: SearchFilters, now: number): ListingScope[] {
  const productScopes: ListingScope[] =
    priceMax === null
      ? [{ type: 'product', category }]
      : [
          { type: 'product', category, bound: { field: 'price', operator: '<=', value: priceMax } },
          { type: 'product', category, isUnpriced: true },
        ];
  return [
    ...productScopes,
    { type: 'store', category },
    { type: 'offer', category, bound: { field: 'endsAt', operator: '>', value: now } },
  ];
}
