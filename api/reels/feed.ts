import {
  collection,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';

import { fetchSnapshots, MAX_DISJUNCTION_COUNT } from '@/api/core/reads';
import { fetchListingsById } from '@/api/listings/listings';
import { parseDocuments } from '@/domain/documents/conversion';
import { type Listing, reelListingSchema } from '@/domain/listings/listing';
import {
  createFeedCursor,
  type FeedCursor,
  type FeedPage,
  type FeedScope,
  findFeedPage,
  type ReelFilter,
  type ReelReader,
} from '@/domain/reels/feed';
import type { Backend } from '@/services/backend/types';

export type ReelFeedCursor = FeedCursor<QueryDocumentSnapshot>;

function buildConstraints(filter: ReelFilter): QueryConstraint[] {
  if ('geohashPrefixes' in filter) {
    return [where('geohashPrefixes', 'array-contains-any', filter.geohashPrefixes)];
  }
  const { south, north, west, east } = filter.box;
  return [
    where('storeId', 'in', filter.storeIds),
    where('lat', '>=', south),
    where('lat', '<=', north),
    where('lng', '>=', west),
    where('lng', '<=', east),
  ];
}

/** The cursor is a snapshot, because the range filters add `lat` and `lng` to the sort order. */
function createReelReader(backend: Backend): ReelReader<QueryDocumentSnapshot> {
  return async (filter, cursor, pageSize) => {
    const reelQuery = query(
      collection(backend.firestore, 'listings'),
      where('type', '==', 'reel'),
      ...buildConstraints(filter),
      orderBy('createdAt', 'desc'),
      ...(cursor ? [startAfter(cursor)] : []),
      limit(pageSize),
    );
    const snapshots = await fetchSnapshots(backend, reelQuery);
    return {
      items: parseDocuments(snapshots, reelListingSchema),
      nextCursor: snapshots[pageSize - 1] ?? null,
    };
  };
}

export function fetchFeedPage(
  backend: Backend,
  scope: FeedScope,
  cursor: ReelFeedCursor | null,
): Promise<FeedPage<QueryDocumentSnapshot>> {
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
