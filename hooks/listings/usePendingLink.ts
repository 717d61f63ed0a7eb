import { addEventListener } from 'expo-linking';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { getListingHref, type ListingTarget } from '@/domain/listings/listing';
import { parseListingLink } from '@/domain/listings/listingLink';

// The router drops a link that arrives while a sign-in step is rendered instead of the app's stack.
let pendingTarget: ListingTarget | null = null;

/** Remembers the last shared link that reaches the running app. */
export function useRecordPendingLink(): void {
  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => {
      pendingTarget = parseListingLink(url);
    });
    return () => subscription.remove();
  }, []);
}

/** Opens the remembered link on mount. The router itself opens those that arrive afterwards. */
export function useOpenPendingLink(): void {
  const router = useRouter();
  useEffect(() => {
    if (pendingTarget) router.navigate(getListingHref(pendingTarget));
    return () => {
      pendingTarget = null;
    };
  }, [router]);
}
