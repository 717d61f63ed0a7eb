import { collection, limit, query, where } from 'firebase/firestore';

import { type LiveQueryOptions, watchDocuments } from '@/api/core/subscriptions';
import { productSchema } from '@/domain/products/product';
import type { Backend } from '@/services/backend/types';

import { storeKeys } from './store';

/** Whether the owner's store has any product; it reads at most one. */
export function getHasProductsQuery(backend: Backend, storeId: string): LiveQueryOptions<boolean> {
  const products = collection(backend.firestore, 'products');
  const firstProductQuery = query(products, where('storeId', '==', storeId), limit(1));
  const subscribe = watchDocuments(backend, firstProductQuery, productSchema);
  return {
    queryKey: storeKeys.hasProducts(storeId),
    subscribe: (onData, onError) => subscribe((items) => onData(items.length > 0), onError),
  };
}
