import { callEndpoint } from '@/api/core/callEndpoint';
import { fetchListingsById } from '@/api/listings/listings';
import { getListingId, type Listing } from '@/domain/listings/listing';
import { type BlockInput, setBlockEndpoint } from '@/domain/moderation/block';
import type { Backend } from '@/services/backend/types';

const PAGE_SIZE = 20;

export const blockKeys = { list: ['blockedStores'] as const };

export interface BlockedStore {
  /** The store's ID. */
  id: string;
  /** `null` when the store has been hidden or deleted. */
  listing: Listing | null;
}

export interface BlockedStorePage {
  items: BlockedStore[];
  /** The `storeIds` of the next page. */
  remainingIds: string[];
}

/** Reads one page of the stores in `storeIds`, last blocked first. */
export async function fetchBlockedStorePage(
  backend: Backend,
  storeIds: string[],
): Promise<BlockedStorePage> {
  const pageIds = storeIds.slice(-PAGE_SIZE).reverse();
  const listingIds = pageIds.map((id) => getListingId('store', id));
  const listings = await fetchListingsById(backend, listingIds);
  return {
    items: pageIds.map((id) => ({ id, listing: listings.get(getListingId('store', id)) ?? null })),
    remainingIds: storeIds.slice(0, -PAGE_SIZE),
  };
}

export function setBlock(backend: Backend, input: BlockInput): Promise<null> {
  return callEndpoint(backend, setBlockEndpoint, input);
}
