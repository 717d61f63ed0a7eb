import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createURL } from 'expo-linking';

import { getListingHref, type ListingTarget } from '@/domain/listings/listing';
import { RefusalError } from '@/domain/refusal';
import { useServices } from '@/hooks/useServices';
import type { Sharing } from '@/services/sharing/types';

export function createDeepLink(target: ListingTarget): string {
  return createURL(getListingHref(target).slice(1));
}

/** Runs `share` with the device's share sheet; a failure shows a toast. */
export function useShare(
  share: (sharing: Sharing) => Promise<void>,
): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: () =>
      share(sharing).catch((error: unknown) => {
        throw new RefusalError('share_failed', `The share sheet failed: ${String(error)}`);
      }),
  });
}
