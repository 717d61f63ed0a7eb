import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { convertToDocumentData, parseDocument } from '@/domain/documents/conversion';
import { timestampSchema } from '@/domain/documents/fields';
import { RefusalError } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time/durations';

import type { SignedInContext } from './callable';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const windowSchema = z.object({ count: z.number(), expiresAt: timestampSchema });

/**
 * Refuses a caller who has reached `maxCount` in their fixed window. Returns the function that
 * adds uses; it writes, so call it after the transaction's other reads.
 */
export async function checkRateLimit(
  { firestore, userId, now }: SignedInContext,
  transaction: Transaction,
  { name, maxCount, windowMs }: RateLimit,
): Promise<(useCount: number) => void> {
  const reference = firestore.collection('rateLimits').doc(`${userId}_${name}`);
  const stored = parseDocument(await transaction.get(reference), windowSchema);
  const { count, expiresAt } =
    stored && now < stored.expiresAt ? stored : { count: 0, expiresAt: now + windowMs };
  if (count >= maxCount) {
    throw new RefusalError('rate_limited', `${name} allows ${maxCount} uses in ${windowMs} ms`, {
      count: Math.ceil((expiresAt - now) / MINUTE_MS),
    });
  }
  return (useCount) => {
    const window = { userId, count: count + useCount, expiresAt };
    transaction.set(reference, convertToDocumentData(window));
  };
}

/** Counts one use in the caller's fixed window, and refuses a use past `maxCount`. */
export async function consumeRateLimit(context: SignedInContext, limit: RateLimit): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const addUses = await checkRateLimit(context, transaction, limit);
    addUses(1);
  });
}
