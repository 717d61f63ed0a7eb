import { collection, doc, limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { fetchSnapshots } from '@/api/core/reads';
import { type LiveQueryOptions, watchDocuments } from '@/api/core/subscriptions';
import { commitWrites } from '@/api/core/writes';
import {
  type Notification,
  type NotificationKind,
  notificationSchema,
} from '@/domain/notifications/notification';
import type { Backend } from '@/services/backend/types';

/** The most unread notifications that one listener or one write covers. */
export const UNREAD_LIMIT = 20;

/** Each group has its own listener, so that a busy inbox cannot crowd out a reply or a bill. */
const GROUP_KINDS = {
  replies: ['reply'],
  inbox: ['requirement'],
  bills: ['bill', 'bill_void'],
} satisfies Record<string, NotificationKind[]>;
export type NotificationGroup = keyof typeof GROUP_KINDS;

const notificationKeys = {
  list: (maxCount: number) => ['notifications', 'list', maxCount] as const,
  unread: (group: NotificationGroup) => ['notifications', 'unread', group] as const,
  unreadReplies: (requirementId: string) =>
    ['notifications', 'unreadReplies', requirementId] as const,
};

function queryNotifications(backend: Backend, userId: string): Query {
  return query(collection(backend.firestore, 'notifications'), where('userId', '==', userId));
}

function queryUnread(backend: Backend, userId: string): Query {
  const unread = query(queryNotifications(backend, userId), where('isRead', '==', false));
  return query(unread, limit(UNREAD_LIMIT));
}

export function getNotificationsQuery(
  backend: Backend,
  userId: string,
  maxCount: number,
): LiveQueryOptions<Notification[]> {
  const newest = query(
    queryNotifications(backend, userId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return {
    queryKey: notificationKeys.list(maxCount),
    subscribe: watchDocuments(backend, newest, notificationSchema),
  };
}

export function getUnreadQuery(
  backend: Backend,
  userId: string,
  group: NotificationGroup,
): LiveQueryOptions<Notification[]> {
  const newest = query(
    queryUnread(backend, userId),
    where('kind', 'in', GROUP_KINDS[group]),
    orderBy('createdAt', 'desc'),
  );
  return {
    queryKey: notificationKeys.unread(group),
    subscribe: watchDocuments(backend, newest, notificationSchema),
  };
}

export function getUnreadRepliesQuery(
  backend: Backend,
  userId: string,
  requirementId: string,
): LiveQueryOptions<Notification[]> {
  const replies = query(queryUnread(backend, userId), where('requirementId', '==', requirementId));
  return {
    queryKey: notificationKeys.unreadReplies(requirementId),
    subscribe: watchDocuments(backend, replies, notificationSchema),
  };
}

export function markNotificationsRead(backend: Backend, notificationIds: string[]): Promise<void> {
  return commitWrites(backend, 'notification_denied', (transaction) => {
    for (const id of notificationIds) {
      transaction.update(doc(backend.firestore, 'notifications', id), { isRead: true });
    }
  });
}

export async function markAllNotificationsRead(backend: Backend, userId: string): Promise<void> {
  while (true) {
    const snapshots = await fetchSnapshots(backend, queryUnread(backend, userId));
    const notificationIds = snapshots.map(({ id }) => id);
    await markNotificationsRead(backend, notificationIds);
    if (notificationIds.length < UNREAD_LIMIT) return;
  }
}
