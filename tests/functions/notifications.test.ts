import { fetchFirstValue } from '@/api/core/subscriptions';
import {
  getUnreadQuery,
  markAllNotificationsRead,
  UNREAD_LIMIT,
} from '@/api/notifications/notifications';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import { NOTIFICATION_RETENTION_DAYS } from '@/domain/notifications/notification';
import { DAY_MS } from '@/domain/time/durations';
import { purgeNotifications } from '@/functions/src/notifications/purgeNotifications';
import { getAdminAuth, getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildReplyNotification } from '@/tests/support/builders/requirement';
import { createTestUser, type TestUser } from '@/tests/support/testUsers';

async function createUserWithBacklog(): Promise<TestUser> {
  const testUser = await createTestUser();
  const { userId } = testUser;
  const notifications = Array.from({ length: UNREAD_LIMIT * 2 }, (_, index) => ({
    ...buildReplyNotification(),
    id: `reply_${userId}_${index}`,
    userId,
  }));
  await writeDocuments(getAdminFirestore(), 'notifications', notifications);
  return testUser;
}

function fetchUnreadReplies({ backend, userId }: TestUser) {
  return fetchFirstValue(getUnreadQuery(backend, userId, 'replies').subscribe);
}

it('reads a bounded number of unread notifications', async () => {
  const testUser = await createUserWithBacklog();

  expect(await fetchUnreadReplies(testUser)).toHaveLength(UNREAD_LIMIT);
});

it('marks all as read when they take several writes', async () => {
  const testUser = await createUserWithBacklog();

  await markAllNotificationsRead(testUser.backend, testUser.userId);

  expect(await fetchUnreadReplies(testUser)).toEqual([]);
});

it('purges only the read notifications that are past their retention period', async () => {
  const firestore = await resetIsolatedFirestore();
  const notifications = [
    { id: 'oldRead', isRead: true, createdAt: 0 },
    { id: 'oldUnread', isRead: false, createdAt: 0 },
    { id: 'recentRead', isRead: true, createdAt: 1 },
  ];
  await writeDocuments(firestore, 'notifications', notifications);

  await purgeNotifications({
    firestore,
    auth: getAdminAuth(),
    now: NOTIFICATION_RETENTION_DAYS * DAY_MS,
  });

  const { docs } = await firestore.collection('notifications').get();
  expect(docs.map(({ id }) => id)).toEqual(['oldUnread', 'recentRead']);
});
