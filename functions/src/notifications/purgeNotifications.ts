import { NOTIFICATION_RETENTION_DAYS } from '@/domain/notifications/notification';
import { DAY_MS } from '@/domain/time/durations';

import { deleteMatches } from '../account/deleteDocuments';
import type { ServerContext } from '../platform/admin';

/** Deletes the read notifications past their retention period. */
export function purgeNotifications({ firestore, now }: ServerContext): Promise<void> {
  return deleteMatches(
    firestore
      .collection('notifications')
      .where('isRead', '==', true)
      .where('createdAt', '<=', new Date(now - NOTIFICATION_RETENTION_DAYS * DAY_MS)),
  );
}
