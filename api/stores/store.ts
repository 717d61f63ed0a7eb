import { doc, type DocumentReference } from 'firebase/firestore';

import { callEndpoint } from '@/api/core/callEndpoint';
import { PERSISTED_QUERY_OPTIONS } from '@/api/core/queryPersistence';
import { fetchDocument } from '@/api/core/reads';
import { type LiveQueryOptions, watchDocument } from '@/api/core/subscriptions';
import { commitWrites } from '@/api/core/writes';
import { createStoreEndpoint } from '@/domain/stores/endpoints';
import {
  type Store,
  type StoreChanges,
  type StoreDetails,
  storeSchema,
} from '@/domain/stores/store';
import type { Backend } from '@/services/backend/types';

export const storeKeys = {
  detail: (storeId: string) => ['store', storeId] as const,
  owned: (storeId: string) => ['ownedStore', storeId] as const,
  hasProducts: (storeId: string) => ['hasProducts', storeId] as const,
};

function getStoreReference(backend: Backend, storeId: string): DocumentReference {
  return doc(backend.firestore, 'stores', storeId);
}

/** Returns `null` for a store that is deleted, or hidden from this user. */
export async function fetchStore(backend: Backend, storeId: string): Promise<Store | null> {
  // A link can carry any text as the ID.
  if (!storeSchema.shape.id.safeParse(storeId).success) return null;
  return fetchDocument(backend, getStoreReference(backend, storeId), storeSchema);
}

export function getOwnedStoreQuery(
  backend: Backend,
  storeId: string,
): LiveQueryOptions<Store | null> {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: storeKeys.owned(storeId),
    subscribe: watchDocument(backend, getStoreReference(backend, storeId), storeSchema),
  };
}

export function createStore(backend: Backend, details: StoreDetails): Promise<Store> {
  return callEndpoint(backend, createStoreEndpoint, details);
}

export function updateStore(
  backend: Backend,
  storeId: string,
  changes: StoreChanges,
): Promise<void> {
  return commitWrites(backend, 'store_update_denied', (transaction) =>
    transaction.update(getStoreReference(backend, storeId), changes),
  );
}
