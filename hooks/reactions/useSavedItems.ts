import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getPageItems } from '@/api/core/pageItems';
import { PAGING_OPTIONS } from '@/api/core/paging';
import { PERSISTED_QUERY_OPTIONS } from '@/api/core/queryPersistence';
import { reactionKeys } from '@/api/reactions/reactions';
import { fetchSavedPage, type SavedItem } from '@/api/reactions/saved';
import type { ListingType } from '@/domain/listings/listing';
import { useOfferClock } from '@/hooks/listings/useVisibleListings';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export type { SavedItem };

interface SavedItems {
  query: UseInfiniteQueryResult;
  items: SavedItem[] | undefined;
  now: number;
}

function useSavedQuery(
  type: ListingType | null,
  isEnabled: boolean,
): UseInfiniteQueryResult<SavedItem[]> {
  const backend = useBackend();
  const { id: userId } = useProfile();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: reactionKeys.savedList(type),
    queryFn: ({ pageParam }) => fetchSavedPage(backend, userId, type, pageParam),
    select: getPageItems,
    enabled: isEnabled,
  });
}

/**
 * The user's saved items of `type`, or of every type for `null`. Until a type's own list has
 * loaded, which offline it cannot, its items come from the list of every type.
 */
export function useSavedItems(type: ListingType | null): SavedItems {
  const isAllowed = useContentFilter();
  const query = useSavedQuery(type, true);
  const knownItems = useSavedQuery(null, false).data?.filter((item) => item.type === type);
  const items = (query.data ?? (knownItems?.length ? knownItems : undefined))?.map((item) =>
    item.listing && !isAllowed(item.listing.storeId, item.id) ? { ...item, listing: null } : item,
  );
  const now = useOfferClock(items?.flatMap((item) => item.listing ?? []));
  return { query, items, now };
}
