import { INTERRUPTED_REASON, PROCESSING_TIMEOUT_MS } from '@/domain/reels/reel';

import type { ServerContext } from '../platform/admin';

const BATCH_SIZE = 200;

/** Marks as failed every reel that has been processing for `PROCESSING_TIMEOUT_MS`. */
export async function failInterruptedReels({ firestore, now }: ServerContext): Promise<void> {
  const overdueReels = firestore
    .collection('reels')
    .where('status', '==', 'processing')
    .where('updatedAt', '<=', new Date(now - PROCESSING_TIMEOUT_MS))
    .limit(BATCH_SIZE);
  const failure = { status: 'failed', failureReason: INTERRUPTED_REASON, updatedAt: new Date(now) };

  let updatedCount: number;
  do {
    updatedCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(overdueReels);
      docs.forEach(({ ref }) => transaction.update(ref, failure));
      return docs.length;
    });
  } while (updatedCount === BATCH_SIZE);
}
