import { useMemo } from 'react';

import { removeDuplicates } from '@/domain/collections/removeDuplicates';
import { isInCircle } from '@/domain/geo/coordinates';
import { sortByDistance } from '@/domain/geo/nearest';
import type { Store } from '@/domain/stores/store';
import { matchesFilters, type StoreFilters } from '@/domain/stores/storeFilters';
import { useNow } from '@/hooks/core/useNow';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';

/**
 * Returns each of `stores` once, nearest first, if the user should see it now. Stores can come
 * from an earlier area or time, and one that moves between two page loads arrives twice.
 */
export function useVisibleStores(stores: Store[] | undefined, filters: StoreFilters): Store[] {
  const area = useSearchArea();
  const isContentAllowed = useContentFilter();
  const now = useNow();
  return useMemo(() => {
    return sortByDistance(removeDuplicates(stores ?? []), area.center).filter(
      (store) =>
        isInCircle(store, area) &&
        isContentAllowed(store.id) &&
        matchesFilters(store, filters, new Date(now)),
    );
  }, [stores, area, filters, isContentAllowed, now]);
}
