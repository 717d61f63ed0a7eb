import { collection, query, where } from 'firebase/firestore';

import { fetchPage, type PageCursor } from '@/api/core/paging';
import { MAX_DISJUNCTION_COUNT } from '@/api/core/reads';
import { splitIntoChunks } from '@/domain/collections/chunk';
import { findFollowedUpdates } from '@/domain/listings/followedUpdates';
import { type Listing, listingSchema } from '@/domain/listings/listing';
import { OFFER_LOOKAHEAD_MS } from '@/domain/listings/offerFeed';
import type { Backend } from '@/services/backend/types';

/** Returns the stores' newest products, offers and reels, including offers about to start. */
export function fetchFollowedUpdates(
  backend: Backend,
  followedStoreIds: string[],
  now: number,
): Promise<Listing[]> {
  return findFollowedUpdates<PageCursor>(
    ({ storeIds, cursor, pageSize, publishedAfter }) =>
      fetchPage(
        backend,
        query(
          collection(backend.firestore, 'listings'),
          where('storeId', 'in', storeIds),
          where('publishedAt', '>', new Date(publishedAfter)),
          where('publishedAt', '<=', new Date(now + OFFER_LOOKAHEAD_MS)),
        ),
        { schema: listingSchema, orderField: 'publishedAt', pageSize, cursor },
      ),
    splitIntoChunks(followedStoreIds, MAX_DISJUNCTION_COUNT),
    now,
  );
}
