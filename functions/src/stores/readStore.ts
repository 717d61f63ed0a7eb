import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import { type Store, storeSchema } from '@/domain/stores/store';

export async function readStore(
  firestore: Firestore,
  transaction: Transaction,
  storeId: string,
): Promise<Store | null> {
  const reference = firestore.collection('stores').doc(storeId);
  return parseDocument(await transaction.get(reference), storeSchema);
}
