import type { Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';
import type { Store } from '@/domain/stores/store';
import { MINUTE_MS } from '@/domain/time/durations';
import { type User, userSchema } from '@/domain/users/user';

import { requireStoreId, type UserContext } from '../platform/callable';
import { checkRateLimit, type RateLimit } from '../platform/rateLimit';
import { readStore } from '../stores/readStore';
import { readBillCodeOwnerId } from '../users/billCodes';

export const FAILED_LOOKUP_LIMIT: RateLimit = {
  name: 'failedBillCodeLookup',
  maxCount: 10,
  windowMs: 10 * MINUTE_MS,
};

export interface BillingParties {
  store: Store;
  shopper: User;
}

export function getFirstName({ displayName }: User): string {
  return displayName.replace(/\s.*/s, '');
}

async function readBillingStore(context: UserContext, transaction: Transaction): Promise<Store> {
  const storeId = requireStoreId(context);
  const store = await readStore(context.firestore, transaction, storeId);
  if (!store) throw new RefusalError('store_required', `Store ${storeId} does not exist`);
  if (store.moderationStatus === 'hidden') {
    throw new RefusalError('billing_suspended', `Store ${store.id} has moderationStatus hidden`);
  }
  return store;
}

async function readBillableShopper(
  { firestore }: UserContext,
  transaction: Transaction,
  code: string,
  storeId: string,
): Promise<User | null> {
  const userId = await readBillCodeOwnerId(firestore, transaction, code);
  if (userId === null) return null;
  const snapshot = await transaction.get(firestore.collection('users').doc(userId));
  const user = parseDocument(snapshot, userSchema);
  return user && !user.isDeleting && !user.blockedStoreIds.includes(storeId) ? user : null;
}

/**
 * Resolves `code` for the caller's store and runs `operation`, or returns `null` for an unknown
 * code. A shopper who has blocked the store is indistinguishable from an unknown code.
 *
 * Only a failed lookup counts towards the limit, but a successful one writes the limit's
 * document too. Otherwise the correct guess in a concurrent batch would commit ahead of the
 * contending wrong ones, whatever their number.
 */
export async function runWithBillingParties<Result>(
  context: UserContext,
  transaction: Transaction,
  code: string,
  operation: (parties: BillingParties) => Promise<Result>,
): Promise<Result | null> {
  const addFailures = await checkRateLimit(context, transaction, FAILED_LOOKUP_LIMIT);
  const store = await readBillingStore(context, transaction);
  const shopper = await readBillableShopper(context, transaction, code, store.id);
  const result = shopper && (await operation({ store, shopper }));
  addFailures(shopper ? 0 : 1);
  return result;
}

/** Call it after the transaction, because a refusal inside would roll back the failure's count. */
export function refuseUnknownCode(): never {
  throw new RefusalError('bill_code_unknown', 'code matches no shopper whom this store can bill');
}
