import { convertToDocumentData, parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';
import { buildNewStore, type Store, type StoreDetails, storeSchema } from '@/domain/stores/store';
import { userSchema } from '@/domain/users/user';

import type { UserContext } from '../platform/callable';

/** Creates the caller's one store, or returns the existing one, so that a retry changes nothing. */
export function createStore(
  { firestore, userId, now }: UserContext,
  details: StoreDetails,
): Promise<Store> {
  const userReference = firestore.collection('users').doc(userId);
  const stores = firestore.collection('stores');

  return firestore.runTransaction(async (transaction) => {
    // Reading the profile inside the transaction serialises concurrent calls.
    const user = parseDocument(await transaction.get(userReference), userSchema);
    if (!user || user.isDeleting) {
      throw new RefusalError('profile_missing', 'createStore requires an active profile');
    }
    if (user.storeId !== null) {
      const existing = parseDocument(await transaction.get(stores.doc(user.storeId)), storeSchema);
      if (existing) return existing;
    }

    const reference = stores.doc();
    const store = buildNewStore({ ...details, id: reference.id, ownerId: userId, createdAt: now });
    transaction.create(reference, convertToDocumentData(store));
    transaction.update(userReference, { storeId: store.id });
    return store;
  });
}
