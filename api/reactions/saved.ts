import { collection, query, where } from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchListingsById } from '@/api/listings/listings';
import type { Listing, ListingTarget, ListingType } from '@/domain/listings/listing';
import { reactionSchema } from '@/domain/reactions/reaction';
import type { Backend } from '@/services/backend/types';

export interface SavedItem extends ListingTarget {
  /** The listing's ID. */
  id: string;
  savedAt: number;
  /** `null` when the item has been hidden or deleted. */
  listing: Listing | null;
}

/** Reads one page of saved items, last saved first. A `type` of `null` selects every type. */
export async function fetchSavedPage(
  backend: Backend,
  userId: string,
  type: ListingType | null,
  cursor: PageCursor | null,
): Promise<Page<SavedItem>> {
  const savesQuery = query(
    collection(backend.firestore, 'reactions'),
    where('userId', '==', userId),
    where('kind', '==', 'save'),
    ...(type ? [where('targetType', '==', type)] : []),
  );
  const { items: saves, nextCursor } = await fetchPage(backend, savesQuery, {
    schema: reactionSchema,
    orderField: 'createdAt',
    cursor,
  });
  const listings = await fetchListingsById(
    backend,
    saves.map(({ listingId }) => listingId),
  );
  const items = saves.map((save) => ({
    id: save.listingId,
    type: save.targetType,
    sourceId: save.targetId,
    savedAt: save.createdAt,
    listing: listings.get(save.listingId) ?? null,
  }));
  return { items, nextCursor };
}
