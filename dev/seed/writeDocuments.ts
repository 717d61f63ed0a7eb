import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections/chunk';
import { convertToDocumentData } from '@/domain/documents/conversion';

const BATCH_SIZE = 500;

/** Stores each domain object under its `id`. */
export async function writeDocuments(
  firestore: Firestore,
  collectionName: string,
  documents: { id: string }[],
): Promise<void> {
  const collection = firestore.collection(collectionName);
  for (const batchDocuments of splitIntoChunks(documents, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const document of batchDocuments) {
      batch.set(collection.doc(document.id), convertToDocumentData(document));
    }
    await batch.commit();
  }
}
