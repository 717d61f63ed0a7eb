import type { Firestore, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Uses no transaction, whose size limit a page of heavily indexed documents would exceed. */
async function deleteMatches(query: Query): Promise<void> {
  while (true) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    const writer = query.firestore.bulkWriter();
    await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
    if (docs.length < PAGE_SIZE) return;
  }
}

/** Deletes every document of `collectionNames`, in that order, whose `fieldName` is in `ids`. */
export async function deleteDocuments(
  firestore: Firestore,
  collectionNames: string[],
  fieldName: string,
  ids: string[],
): Promise<void> {
  for (const collectionName of collectionNames) {
    await deleteMatches(firestore.collection(collectionName).where(fieldName, 'in', ids));
  }
}
