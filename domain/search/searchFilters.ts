import { type Circle, isInCircle } from '@/domain/geo/coordinates';
import { isOfferActive } from '@/domain/listings/offerFeed';
import { hasActiveFilter, matchesFilters, type StoreFilters } from '@/domain/stores/storeFilters';

import type { SearchableListing, ListingScope } from './listingIndex';

export interface SearchFilters extends StoreFilters {
  priceMax: number | null;
  isInStock: boolean;
}

export const NO_FILTERS: SearchFilters = {
  category: null,
  priceMax: null,
  isInStock: false,
  isOpenNow: false,
};

export function hasActiveSearchFilter(filters: SearchFilters): boolean {
  return hasActiveFilter(filters) || filters.priceMax !== null || filters.isInStock;
}

export interface SearchRequest {
  keywords: string[];
  area: Circle;
  filters: SearchFilters;
  blockedStoreIds: string[];
  /** Multiplies the number of results and reads. It starts at 1. */
  pageCount: number;
  /** Turns off the respelling of words that match nothing. */
  keepsSpelling?: boolean;
}

/** The price ceiling applies to priced products only, and `isInStock` to products only. */
function matchesOwnFields(
  listing: SearchableListing,
  filters: SearchFilters,
  now: number,
): boolean {
  if (listing.type === 'offer') return isOfferActive(listing, now);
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
    isInCircle(listing, area) &&
    !blockedStoreIds.includes(listing.storeId) &&
    matchesOwnFields(listing, filters, now) &&
    matchesFilters(listing, filters, new Date(now))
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
