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

/** Counts one use in the caller's fixed window, and refuses a use past `maxCount`. */
export async function consumeRateLimit(
  { firestore, userId, now }: SignedInContext,
  { name, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const reference = firestore.collection('rateLimits').doc(`${userId}_${name}`);
  await firestore.runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(reference), windowSchema);
    const { count, expiresAt } =
      stored && now < stored.expiresAt ? stored : { count: 0, expiresAt: now + windowMs };
    if (count >= maxCount) {
      throw new RefusalError('rate_limited', `${name} allows ${maxCount} uses in ${windowMs} ms`, {
        count: Math.ceil((expiresAt - now) / MINUTE_MS),
      });
    }
    transaction.set(reference, convertToDocumentData({ userId, count: count + 1, expiresAt }));
  });
}
