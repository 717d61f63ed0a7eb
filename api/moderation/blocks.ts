import { callEndpoint } from '@/api/core/callEndpoint';
import { fetchListingsById } from '@/api/listings/listings';
import { getListingId, type Listing } from '@/domain/listings/listing';
import { type BlockInput, setBlockEndpoint } from '@/domain/moderation/block';
import type { Backend } from '@/services/backend/types';

export const blockKeys = { list: ['blockedStores'] as const };

export interface BlockedStore {
  /** The store's ID. */
  id: string;
  /** `null` when the store has been hidden or deleted. */
  listing: Listing | null;
}

/** Reads the stores of a profile's `blockedStoreIds`, last blocked first. */
export async function fetchBlockedStores(
  backend: Backend,
  storeIds: string[],
): Promise<BlockedStore[]> {
  const listingIds = storeIds.map((id) => getListingId('store', id));
  const listings = await fetchListingsById(backend, listingIds);
  return storeIds
    .map((id) => ({ id, listing: listings.get(getListingId('store', id)) ?? null }))
    .reverse();
}

export function setBlock(backend: Backend, input: BlockInput): Promise<null> {
  return callEndpoint(backend, setBlockEndpoint, input);
}
