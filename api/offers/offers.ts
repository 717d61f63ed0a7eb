import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchDocument } from '@/api/core/reads';
import { commitWrites } from '@/api/core/writes';
import { convertToDocumentData } from '@/domain/documents/conversion';
import { buildNewOffer, type Offer, type OfferDetails, offerSchema } from '@/domain/offers/offer';
import type { Backend } from '@/services/backend/types';

const DENIED_REASON = 'offer_denied';
/** Large enough that one page holds all of a store's active and scheduled offers in practice. */
const CURRENT_PAGE_SIZE = 100;

/** `current` offers are the active and the scheduled ones, which the clock tells apart. */
export type OfferList = 'current' | 'expired';

export const offerKeys = {
  lists: (storeId: string) => ['ownOffers', storeId, 'list'] as const,
  list: (storeId: string, list: OfferList) => ['ownOffers', storeId, 'list', list] as const,
  detail: (storeId: string, offerId: string) => ['ownOffers', storeId, 'detail', offerId] as const,
};

/** Returns a page of the owner's offers, starting with the one whose end is nearest to now. */
export function fetchOfferPage(
  backend: Backend,
  storeId: string,
  list: OfferList,
  cursor: PageCursor | null = null,
): Promise<Page<Offer>> {
  const isCurrent = list === 'current';
  const offersQuery = query(
    collection(backend.firestore, 'offers'),
    where('storeId', '==', storeId),
    where('endsAt', isCurrent ? '>' : '<=', new Date()),
  );
  return fetchPage(backend, offersQuery, {
    schema: offerSchema,
    cursor,
    orderField: 'endsAt',
    ...(isCurrent && { direction: 'asc', pageSize: CURRENT_PAGE_SIZE }),
  });
}

/** Returns `null` for an offer that is deleted or another store's. */
export async function fetchOwnOffer(
  backend: Backend,
  storeId: string,
  id: string,
): Promise<Offer | null> {
  const offer = await fetchDocument(backend, doc(backend.firestore, 'offers', id), offerSchema);
  return offer?.storeId === storeId ? offer : null;
}

export function updateOffer(backend: Backend, id: string, details: OfferDetails): Promise<void> {
  const data = convertToDocumentData({ ...details, updatedAt: serverTimestamp() });
  return commitWrites(backend, DENIED_REASON, (transaction) =>
    transaction.update(doc(backend.firestore, 'offers', id), data),
  );
}

/** If an earlier attempt with `id` timed out but was committed, this one updates that offer. */
export async function createOffer(
  backend: Backend,
  storeId: string,
  id: string,
  details: OfferDetails,
): Promise<void> {
  if (await fetchOwnOffer(backend, storeId, id)) return updateOffer(backend, id, details);
  const data = convertToDocumentData({
    ...buildNewOffer({ ...details, id, storeId, createdAt: Date.now() }),
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
  await commitWrites(backend, DENIED_REASON, (transaction) =>
    transaction.set(doc(backend.firestore, 'offers', id), data),
  );
}

/** Succeeds for an offer that is already gone, whose deletion the rules would deny. */
export async function deleteOffer(backend: Backend, storeId: string, id: string): Promise<void> {
  if (!(await fetchOwnOffer(backend, storeId, id))) return;
  await commitWrites(backend, DENIED_REASON, (transaction) =>
    transaction.delete(doc(backend.firestore, 'offers', id)),
  );
}
