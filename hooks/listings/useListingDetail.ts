import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';

import { fetchListingDetail, type ListingDetail } from '@/api/listings/details';
import { listingKeys } from '@/api/listings/listingKeys';
import type { ListingTarget } from '@/domain/listings/listing';
import { useBackend } from '@/hooks/useServices';

/** The data is `null` for an item that is hidden or deleted. Each visit reads it again. */
export function useListingDetail<Source extends { storeId: string }>(
  target: ListingTarget,
  schema: z.ZodType<Source>,
): UseQueryResult<ListingDetail<Source> | null> {
  const backend = useBackend();
  return useQuery({
    queryKey: listingKeys.detail(target.type, target.sourceId),
    queryFn: () => fetchListingDetail(backend, target, schema),
    staleTime: 0,
  });
}
