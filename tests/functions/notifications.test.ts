import { fetchFirstValue } from '@/api/core/subscriptions';
import {
  getUnreadQuery,
  markAllNotificationsRead,
  UNREAD_LIMIT,
} from '@/api/notifications/notifications';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildReplyNotification } from '@/tests/support/builders/requirement';
import { writeDocument } from '@/tests/support/documents';
import { createTestUser, type TestUser } from '@/tests/support/testUsers';

async function createUserWithBacklog(): Promise<TestUser> {
  const testUser = await createTestUser();
  const { userId } = testUser;
  const notifications = Array.from({ length: UNREAD_LIMIT * 2 }, (_, index) => ({
    ...buildReplyNotification(),
    id: `reply_${userId}_${index}`,
    userId,
  }));
  await Promise.all(
    notifications.map((item) => writeDocument(getAdminFirestore(), 'notifications', item)),
  );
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
