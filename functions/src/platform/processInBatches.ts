import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

export const BATCH_SIZE = 200;

/**
 * Calls `processBatch` for each page of `query`, in the transaction that read the page, so that
 * no document can change between the read and the writes that depend on it.
 */
export async function processInBatches(
  query: Query,
  processBatch: (transaction: Transaction, snapshots: QueryDocumentSnapshot[]) => unknown,
): Promise<void> {
  let pageQuery = query;
  while (true) {
    const lastSnapshot = await query.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery.limit(BATCH_SIZE));
      if (docs.length > 0) await processBatch(transaction, docs);
      return docs[BATCH_SIZE - 1];
    });
    if (!lastSnapshot) return;
    pageQuery = query.startAfter(lastSnapshot);
  }
}
