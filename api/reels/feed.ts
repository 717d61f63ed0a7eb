import { collection, query, where } from 'firebase/firestore';

import { fetchPage, type PageCursor } from '@/api/core/paging';
import { MAX_DISJUNCTION_COUNT } from '@/api/core/reads';
import { fetchListingsById } from '@/api/listings/listings';
import { type Listing, reelListingSchema } from '@/domain/listings/listing';
import {
  createFeedCursor,
  type FeedCursor,
  type FeedPage,
  type FeedScope,
  findFeedPage,
  type ReelReader,
} from '@/domain/reels/feed';
import type { Backend } from '@/services/backend/types';

export type ReelFeedCursor = FeedCursor<PageCursor>;

function createReelReader(backend: Backend): ReelReader<PageCursor> {
  return (filter, cursor, pageSize) =>
    fetchPage(
      backend,
      query(
        collection(backend.firestore, 'listings'),
        where('type', '==', 'reel'),
        'storeIds' in filter
          ? where('storeId', 'in', filter.storeIds)
          : where('geohashPrefixes', 'array-contains-any', filter.geohashPrefixes),
      ),
      { schema: reelListingSchema, orderField: 'createdAt', pageSize, cursor },
    );
}

export function fetchFeedPage(
  backend: Backend,
  scope: FeedScope,
  cursor: ReelFeedCursor | null,
): Promise<FeedPage<PageCursor>> {
  const feedCursor = cursor ?? createFeedCursor(scope, MAX_DISJUNCTION_COUNT);
  return findFeedPage(createReelReader(backend), scope, feedCursor);
}

/** Returns `null` for a product or an offer that is hidden or deleted. */
export async function fetchLinkedListing(
  backend: Backend,
  listingId: string,
): Promise<Listing | null> {
  return (await fetchListingsById(backend, [listingId])).get(listingId) ?? null;
}
