import { INTERRUPTED_REASON, PROCESSING_TIMEOUT_MS } from '@/domain/reels/reel';

import type { ServerContext } from '../platform/admin';
import { processInBatches } from '../platform/processInBatches';

/** Marks as failed every reel that has been processing for `PROCESSING_TIMEOUT_MS`. */
export function failInterruptedReels({ firestore, now }: ServerContext): Promise<void> {
  const overdueReels = firestore
    .collection('reels')
    .where('status', '==', 'processing')
    .where('updatedAt', '<=', new Date(now - PROCESSING_TIMEOUT_MS))
    .orderBy('updatedAt');
  const failure = { status: 'failed', failureReason: INTERRUPTED_REASON, updatedAt: new Date(now) };

  return processInBatches(overdueReels, (transaction, snapshots) => {
    for (const { ref } of snapshots) transaction.update(ref, failure);
  });
}
