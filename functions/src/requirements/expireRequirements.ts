import { ACTIVE_STATUSES } from '@/domain/requirements/requirement';

import type { ServerContext } from '../platform/admin';
import { processInBatches } from '../platform/processInBatches';

/** Stores `expired` on every active requirement whose `expiresAt` has passed. */
export function expireRequirements({ firestore, now }: ServerContext): Promise<void> {
  const overdueRequirements = firestore
    .collection('requirements')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('expiresAt', '<=', new Date(now))
    .orderBy('expiresAt');

  return processInBatches(overdueRequirements, (transaction, snapshots) => {
    for (const { ref } of snapshots) transaction.update(ref, { status: 'expired' });
  });
}
