import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import {
  getNotificationId,
  type NotificationDetails,
  type NotificationKind,
} from '@/domain/notifications/notification';

export function getNotificationReference(
  firestore: Firestore,
  kind: NotificationKind,
  sourceId: string,
): DocumentReference {
  return firestore.collection('notifications').doc(getNotificationId(kind, sourceId));
}

/**
 * Writes an unread notification. Call it only in the transaction that records the event, so that
 * a retry does not mark it unread again. `sourceId` is the ID of the inbox entry, reply or bill.
 */
export function writeNotification(
  firestore: Firestore,
  transaction: Transaction,
  sourceId: string,
  details: NotificationDetails,
): void {
  transaction.set(
    getNotificationReference(firestore, details.kind, sourceId),
    convertToDocumentData({ ...details, isRead: false }),
  );
}
