import { HOUR_MS } from '@/domain/time/durations';

import type { UserContext } from '../platform/callable';
import { checkRateLimit, type RateLimit } from '../platform/rateLimit';
import { releaseBillCode, reserveBillCode } from '../users/billCodes';
import { readActiveUser } from '../users/readActiveUser';

const REPLACEMENT_LIMIT: RateLimit = { name: 'replaceBillCode', maxCount: 5, windowMs: HOUR_MS };

/** Gives the caller a new bill code. The old one stops working at once. */
export function replaceBillCode(context: UserContext): Promise<{ billCode: string }> {
  const { firestore, userId } = context;
  const reference = firestore.collection('users').doc(userId);

  return firestore.runTransaction(async (transaction) => {
    const addUses = await checkRateLimit(context, transaction, REPLACEMENT_LIMIT);
    const user = await readActiveUser(context, transaction);

    const billCode = await reserveBillCode(firestore, transaction, userId);
    releaseBillCode(firestore, transaction, user.billCode);
    transaction.update(reference, { billCode });
    addUses(1);
    return { billCode };
  });
}
