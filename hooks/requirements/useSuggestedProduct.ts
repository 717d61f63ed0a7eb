import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchSuggestedProduct, suggestionKeys } from '@/api/requirements/productSuggestion';
import type { ProductListing } from '@/domain/listings/listing';
import type { InboxEntry } from '@/domain/requirements/inboxEntry';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';

/** Returns `null` while loading and after a failure too: the owner can still write a reply. */
export function useSuggestedProduct({ text }: InboxEntry): ProductListing | null {
  const backend = useBackend();
  const store = useMyStore();
  const { data = null } = useQuery({
    queryKey: suggestionKeys.product(text),
    queryFn: () => fetchSuggestedProduct(backend, store, text),
    // My Store stays mounted while the owner edits a product; resubscribing refetches stale data.
    subscribed: useIsFocused(),
  });
  return data;
}
