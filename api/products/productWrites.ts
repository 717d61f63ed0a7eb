import { doc, type DocumentReference, serverTimestamp, type Transaction } from 'firebase/firestore';

import { commitWrites } from '@/api/core/writes';
import { convertToDocumentData } from '@/domain/documents/conversion';
import { buildNewProduct, type ProductDetails } from '@/domain/products/product';
import { buildSearchKeys } from '@/domain/products/searchKeys';
import type { Store } from '@/domain/stores/store';
import type { Backend } from '@/services/backend/types';

import { fetchOwnProduct } from './productReads';

export type ProductStore = Pick<Store, 'id' | 'currency'>;
export type ProductWrite = (transaction: Transaction) => unknown;

function getReference(backend: Backend, productId: string): DocumentReference {
  return doc(backend.firestore, 'products', productId);
}

export function prepareCreate(
  backend: Backend,
  { id: storeId, currency }: ProductStore,
  id: string,
  details: ProductDetails,
): ProductWrite {
  const product = buildNewProduct({ ...details, id, storeId, currency, createdAt: Date.now() });
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return (transaction) =>
    transaction.set(
      getReference(backend, id),
      convertToDocumentData({ ...product, ...timestamps }),
    );
}

/** A new title brings its search keys, and a new price is in the store's current currency. */
export function prepareUpdate(
  backend: Backend,
  { currency }: ProductStore,
  id: string,
  changes: Partial<ProductDetails>,
): ProductWrite {
  return (transaction) =>
    transaction.update(getReference(backend, id), {
      ...changes,
      ...(changes.title !== undefined && { searchKeys: buildSearchKeys(changes.title) }),
      ...(changes.price !== undefined && { currency }),
      updatedAt: serverTimestamp(),
    });
}

export function commitProductWrites(backend: Backend, writes: ProductWrite[]): Promise<void> {
  return commitWrites(backend, 'product_denied', (transaction) =>
    writes.forEach((addWrite) => addWrite(transaction)),
  );
}

export function updateProduct(
  backend: Backend,
  store: ProductStore,
  id: string,
  changes: Partial<ProductDetails>,
): Promise<void> {
  return commitProductWrites(backend, [prepareUpdate(backend, store, id, changes)]);
}

/** If an earlier attempt with `id` timed out but was committed, this one updates that product. */
export async function createProduct(
  backend: Backend,
  store: ProductStore,
  id: string,
  details: ProductDetails,
): Promise<void> {
  const prepareWrite = (await fetchOwnProduct(backend, store.id, id))
    ? prepareUpdate
    : prepareCreate;
  await commitProductWrites(backend, [prepareWrite(backend, store, id, details)]);
}

/** Succeeds for a product that is already gone, whose deletion the rules would deny. */
export async function deleteProduct(backend: Backend, storeId: string, id: string): Promise<void> {
  if (!(await fetchOwnProduct(backend, storeId, id))) return;
  await commitProductWrites(backend, [
    (transaction) => transaction.delete(getReference(backend, id)),
  ]);
}
