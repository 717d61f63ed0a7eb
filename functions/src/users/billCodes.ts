import { randomInt } from 'node:crypto';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { generateBillCode } from '@/domain/users/billCode';

/** Claims an unused bill code for `userId`. It writes, so call it after all other reads. */
export async function reserveBillCode(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<string> {
  while (true) {
    const reference = firestore.collection('billCodes').doc(generateBillCode(randomInt));
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      transaction.create(reference, { userId });
      return reference.id;
    }
  }
}

export function releaseBillCode(
  firestore: Firestore,
  transaction: Transaction,
  code: string,
): void {
  transaction.delete(firestore.collection('billCodes').doc(code));
}

/** Returns the ID of the user who holds `code`, or `null` when nobody does. */
export async function readBillCodeOwnerId(
  firestore: Firestore,
  transaction: Transaction,
  code: string,
): Promise<string | null> {
  const snapshot = await transaction.get(firestore.collection('billCodes').doc(code));
  return snapshot.get('userId') ?? null;
}
