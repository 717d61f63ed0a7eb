import { convertToDocumentData } from '@/domain/documents/conversion';
import { buildNewStore, type Store, type StoreDetails } from '@/domain/stores/store';

import type { UserContext } from '../platform/callable';
import { readActiveUser } from '../users/readActiveUser';
import { readStore } from './readStore';

/** Creates the caller's one store, or returns the existing one, so that a retry changes nothing. */
export function createStore(context: UserContext, details: StoreDetails): Promise<Store> {
  const { firestore, userId, now } = context;

  return firestore.runTransaction(async (transaction) => {
    const { storeId } = await readActiveUser(context, transaction);
    const existingStore = storeId && (await readStore(firestore, transaction, storeId));
    if (existingStore) return existingStore;

    const reference = firestore.collection('stores').doc();
    const store = buildNewStore({ ...details, id: reference.id, ownerId: userId, createdAt: now });
    transaction.create(reference, convertToDocumentData(store));
    transaction.update(firestore.collection('users').doc(userId), { storeId: store.id });
    return store;
  });
}
