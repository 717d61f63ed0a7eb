import type { Transaction } from 'firebase-admin/firestore';

import type { Bill } from '@/domain/bills/bill';

import { getNotificationReference, writeNotification } from '../notifications/writeNotification';
import type { ServerContext } from '../platform/admin';

const BILL_NOTIFICATION_KINDS = ['bill', 'bill_void'] as const;

/** Adds the bill to its shopper's Activity, unless either party has been deleted. */
export function notifyShopper(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  kind: (typeof BILL_NOTIFICATION_KINDS)[number],
  { id, userId, storeId, storeName, category, total, currency }: Bill,
): void {
  if (userId === null || storeId === null) return;
  const details = { userId, storeId, storeName, category, total, currency };
  writeNotification(firestore, transaction, id, { ...details, kind, billId: id, createdAt: now });
}

export function removeBillNotifications(
  { firestore }: ServerContext,
  transaction: Transaction,
  billId: string,
): void {
  for (const kind of BILL_NOTIFICATION_KINDS) {
    transaction.delete(getNotificationReference(firestore, kind, billId));
  }
}
