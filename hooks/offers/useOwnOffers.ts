import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { getPageItems } from '@/api/core/pageItems';
import { PAGING_OPTIONS } from '@/api/core/paging';
import { generateDocumentId } from '@/api/core/writes';
import {
  createOffer,
  deleteOffer,
  fetchOfferPage,
  fetchOwnOffer,
  offerKeys,
  type OfferList,
  updateOffer,
} from '@/api/offers/offers';
import { removeDuplicates } from '@/domain/collections/removeDuplicates';
import {
  getOfferPhase,
  type Offer,
  type OfferDetails,
  type OfferPhase,
} from '@/domain/offers/offer';
import { useRefreshCatalogue } from '@/hooks/catalogue/useRefreshCatalogue';
import { useNow } from '@/hooks/core/useNow';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';

function useOfferList(list: OfferList, enabled: boolean): UseInfiniteQueryResult<Offer[]> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: offerKeys.list(storeId, list),
    queryFn: ({ pageParam }) => fetchOfferPage(backend, storeId, list, pageParam),
    select: getPageItems,
    enabled,
  });
}

/** The owner's offers in `phase`. Each moves to its next phase on time, without a read. */
export function useOwnOffers(phase: OfferPhase): {
  query: UseInfiniteQueryResult<Offer[]>;
  offers: Offer[] | undefined;
  now: number;
} {
  const currentQuery = useOfferList('current', true);
  const expiredQuery = useOfferList('expired', phase === 'expired');
  const currentOffers = currentQuery.data ?? [];
  const now = useNow(currentOffers.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]));

  const query = phase === 'expired' ? expiredQuery : currentQuery;
  const offers = removeDuplicates([...(expiredQuery.data ?? []), ...currentOffers])
    .filter((offer) => getOfferPhase(offer, now) === phase)
    .sort((first, second) => {
      if (phase === 'scheduled') return first.startsAt - second.startsAt;
      return Math.abs(first.endsAt - now) - Math.abs(second.endsAt - now);
    });
  return { query, offers: query.data && offers, now };
}

/** Read once each time the editor opens, so that the form never starts from stale values. */
export function useOfferToEdit(offerId: string): UseQueryResult<Offer | null> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useQuery({
    queryKey: offerKeys.detail(storeId, offerId),
    queryFn: () => fetchOwnOffer(backend, storeId, offerId),
    gcTime: 0,
    staleTime: 'static',
  });
}

/** With an `offerId` of `null`, creates one offer however often it is retried. */
export function useSaveOffer(offerId: string | null): UseMutationResult<void, Error, OfferDetails> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  const [newId] = useState(() => generateDocumentId(backend));
  return useMutation({
    mutationFn: (details) =>
      offerId === null
        ? createOffer(backend, storeId, newId, details)
        : updateOffer(backend, offerId, details),
    onSuccess: useRefreshCatalogue(offerKeys.lists(storeId)),
  });
}

export function useDeleteOffer(): UseMutationResult<void, Error, string> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useMutation({
    mutationFn: (offerId) => deleteOffer(backend, storeId, offerId),
    onSuccess: useRefreshCatalogue(offerKeys.lists(storeId)),
  });
}
