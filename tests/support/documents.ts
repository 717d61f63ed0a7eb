import type { Firestore } from 'firebase-admin/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';

/** Stores a domain object under its `id` with the Admin SDK, and returns it. */
export async function writeDocument<Value extends { id: string }>(
  firestore: Firestore,
  collectionName: string,
  value: Value,
): Promise<Value> {
  await firestore.collection(collectionName).doc(value.id).set(convertToDocumentData(value));
  return value;
}
