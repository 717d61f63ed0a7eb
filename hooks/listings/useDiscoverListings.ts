import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isConnectionError } from '@/api/core/connection';
import { RECOVERY_INTERVAL_MS } from '@/api/core/queryClient';
import { fetchFollowedUpdates } from '@/api/listings/followedUpdates';
import { listingKeys } from '@/api/listings/listingKeys';
import { fetchBadgeOffers, fetchNearbyOffers } from '@/api/listings/offers';
import type { NearestCursor, WithDistance } from '@/domain/geo/nearest';
import type { Listing, OfferListing } from '@/domain/listings/listing';
import { OFFER_LOOKAHEAD_MS } from '@/domain/listings/offerFeed';
import type { Category } from '@/domain/stores/category';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

import { useVisibleListings, type VisibleListings } from './useVisibleListings';
import { useVisiblePages } from './useVisiblePages';

/** A query's own `refetchInterval` replaces the default, which retries after a connection error. */
function getRefetchIntervalMs(error: Error | null): number {
  return isConnectionError(error) ? RECOVERY_INTERVAL_MS : OFFER_LOOKAHEAD_MS;
}

/** The active offers in the search area, nearest first. */
export function useNearbyOffers(
  category: Category | null,
): VisibleListings<WithDistance<OfferListing>> & { query: UseInfiniteQueryResult } {
  const backend = useBackend();
  const area = useSearchArea();
  const query = useInfiniteQuery({
    queryKey: listingKeys.nearbyOffers(area, category),
    queryFn: ({ pageParam: cursor }) =>
      fetchNearbyOffers(backend, { area, category, cursor, now: Date.now() }),
    initialPageParam: null as NearestCursor<OfferListing> | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => getRefetchIntervalMs(state.error),
  });
  return { query, ...useVisiblePages(query) };
}

/** The newest products, active offers and reels of followed stores, at any distance. */
export function useFollowedUpdates(): VisibleListings<Listing> & { query: UseQueryResult } {
  const backend = useBackend();
  const isAllowed = useContentFilter();
  const storeIds = useProfile().followedStoreIds.filter((storeId) => isAllowed(storeId));
  const query = useQuery({
    queryKey: listingKeys.followedUpdates(storeIds),
    queryFn: () => fetchFollowedUpdates(backend, storeIds, Date.now()),
    initialData: storeIds.length === 0 ? [] : undefined,
    refetchInterval: ({ state }) => getRefetchIntervalMs(state.error),
  });
  return { query, ...useVisibleListings(query.data) };
}

/** Returns the discount text of the store's active offer that ends first. */
export function useOfferBadge(storeId: string): string | undefined {
  const backend = useBackend();
  const { data } = useQuery({
    queryKey: listingKeys.badgeOffers(storeId),
    queryFn: () => fetchBadgeOffers(backend, storeId),
  });
  return useVisibleListings(data).listings?.[0]?.discountText;
}
