import { collection, type Query, query, where } from 'firebase/firestore';

import { createBatchedRead } from '@/api/core/batchedRead';
import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchCount } from '@/api/core/reads';
import { createRangeReader } from '@/api/geo/ranges';
import { findNearest, type NearestCursor, type NearestPage } from '@/domain/geo/nearest';
import type { SearchArea } from '@/domain/geo/searchArea';
import { type OfferListing, offerListingSchema } from '@/domain/listings/listing';
import {
  isOfferActive,
  isOfferImminentOrActive,
  NEARBY_OFFER_PAGE_SIZE,
} from '@/domain/listings/offerFeed';
import type { Category } from '@/domain/stores/category';
import type { Backend } from '@/services/backend/types';

interface NearbyOfferRequest {
  area: SearchArea;
  category: Category | null;
  cursor: NearestCursor<OfferListing> | null;
  now: number;
}

/** Reads the nearest offers that are active or about to start. Expired ones cost no reads. */
export function fetchNearbyOffers(
  backend: Backend,
  { area, category, cursor, now }: NearbyOfferRequest,
): Promise<NearestPage<OfferListing>> {
  const filters = [
    where('type', '==', 'offer'),
    where('endsAt', '>', new Date(now)),
    ...(category ? [where('category', '==', category)] : []),
  ];
  const listings = collection(backend.firestore, 'listings');
  return findNearest(createRangeReader(backend, listings, filters, offerListingSchema, 'endsAt'), {
    area,
    cursor,
    pageSize: NEARBY_OFFER_PAGE_SIZE,
    isMatch: (offer) => isOfferImminentOrActive(offer, now),
  });
}

function buildUnexpiredOfferQuery(backend: Backend, storeIds: string[], now: number): Query {
  return query(
    collection(backend.firestore, 'listings'),
    where('storeId', 'in', storeIds),
    where('type', '==', 'offer'),
    where('endsAt', '>', new Date(now)),
  );
}

/** Reads one page of the stores' active and scheduled offers, first to end first. */
export function fetchStoreOfferPage(
  backend: Backend,
  storeIds: string[],
  cursor: PageCursor | null,
  now: number,
): Promise<Page<OfferListing>> {
  return fetchPage(backend, buildUnexpiredOfferQuery(backend, storeIds, now), {
    schema: offerListingSchema,
    orderField: 'endsAt',
    direction: 'asc',
    cursor,
  });
}

export function fetchActiveOfferCount(
  backend: Backend,
  storeId: string,
  now: number,
): Promise<number> {
  const unexpiredOffers = buildUnexpiredOfferQuery(backend, [storeId], now);
  return fetchCount(backend, query(unexpiredOffers, where('startsAt', '<=', new Date(now))));
}

/** Each further page leaves out the stores that have an active offer, however many they have. */
const fetchBadgeOfferBatch = createBatchedRead(async (backend, storeIds) => {
  const now = Date.now();
  const offers: OfferListing[] = [];
  let remainingStoreIds = storeIds;
  let cursor: PageCursor | null = null;
  do {
    const page = await fetchStoreOfferPage(backend, remainingStoreIds, cursor, now);
    offers.push(...page.items);
    remainingStoreIds = remainingStoreIds.filter(
      (storeId) => !offers.some((offer) => offer.storeId === storeId && isOfferActive(offer, now)),
    );
    cursor = page.nextCursor;
  } while (cursor && remainingStoreIds.length > 0);
  return offers;
});

/** Returns the candidates for a store card's badge. A page of cards shares one query. */
export async function fetchBadgeOffers(backend: Backend, storeId: string): Promise<OfferListing[]> {
  const offers = await fetchBadgeOfferBatch(backend, storeId);
  return offers.filter((offer) => offer.storeId === storeId);
}
