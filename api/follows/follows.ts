import { collection, query, where } from 'firebase/firestore';

import { callEndpoint } from '@/api/core/callEndpoint';
import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchListingsById } from '@/api/listings/listings';
import { followSchema, setFollowEndpoint } from '@/domain/follows/follow';
import { getListingId, type Listing } from '@/domain/listings/listing';
import type { Backend } from '@/services/backend/types';

export const followKeys = {
  state: (storeId: string) => ['follows', 'state', storeId] as const,
  list: ['follows', 'list'] as const,
};

export interface FollowedStore {
  /** The store's ID. */
  id: string;
  /** `null` when the store has been hidden or deleted. */
  listing: Listing | null;
}

/** Reads one page of followed stores, last followed first. */
export async function fetchFollowedStorePage(
  backend: Backend,
  userId: string,
  cursor: PageCursor | null,
): Promise<Page<FollowedStore>> {
  const { items: follows, nextCursor } = await fetchPage(
    backend,
    query(collection(backend.firestore, 'follows'), where('userId', '==', userId)),
    { schema: followSchema, orderField: 'createdAt', cursor },
  );
  const listings = await fetchListingsById(
    backend,
    follows.map(({ storeId }) => getListingId('store', storeId)),
  );
  const items = follows.map(({ storeId }) => ({
    id: storeId,
    listing: listings.get(getListingId('store', storeId)) ?? null,
  }));
  return { items, nextCursor };
}

export function setFollow(
  backend: Backend,
  storeId: string,
  isFollowing: boolean,
): Promise<{ followerCount: number }> {
  return callEndpoint(backend, setFollowEndpoint, { storeId, isFollowing });
}
