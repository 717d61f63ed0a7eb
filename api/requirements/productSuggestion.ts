import { collection, limit, query, where } from 'firebase/firestore';

import { fetchDocuments } from '@/api/core/reads';
import type { ProductListing } from '@/domain/listings/listing';
import { findSuggestedProduct, type ProductReader } from '@/domain/requirements/productSuggestion';
import { searchableListingSchema } from '@/domain/search/listingIndex';
import type { Store } from '@/domain/stores/store';
import type { Backend } from '@/services/backend/types';

const MAX_CANDIDATE_COUNT = 15;

export const suggestionKeys = {
  product: (text: string) => ['productSuggestion', text] as const,
};

/** Reads listings rather than products, so that it never offers what shoppers cannot see. */
export function fetchSuggestedProduct(
  backend: Backend,
  store: Store,
  text: string,
): Promise<ProductListing | null> {
  const readProducts: ProductReader = (tokens) => {
    const matches = query(
      collection(backend.firestore, 'listings'),
      where('storeId', '==', store.id),
      where('type', '==', 'product'),
      where('tokens', 'array-contains-any', tokens),
      limit(MAX_CANDIDATE_COUNT),
    );
    return fetchDocuments(backend, matches, searchableListingSchema);
  };
  return findSuggestedProduct(readProducts, store, text);
}
