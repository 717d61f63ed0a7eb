import {
  getContentId,
  MAX_REPORTED_CONTENT_COUNT,
  REPORT_RATE_LIMIT,
  type ReportTarget,
} from '@/domain/moderation/report';
import type { User } from '@/domain/users/user';
import { buildRequirement } from '@/tests/support/builders/requirement';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';

import {
  firestore,
  HIDE_PRODUCT,
  PRODUCT,
  readCase,
  readData,
  REQUIREMENT,
  resetFixture,
  resolveCase,
  sendReport,
  TARGETS,
} from './fixture';

function createUser(overrides: Partial<User>): Promise<User> {
  return writeDocument(firestore, 'users', buildUser(overrides));
}

beforeEach(resetFixture);

it.each(TARGETS)('records a report of a $targetType', async (target) => {
  await sendReport(target);

  const contentId = getContentId(target);
  const storeId = target.targetType === 'requirement' ? null : 'store';
  expect(await readData(`reports/reporter_${contentId}`)).toMatchObject({
    userId: 'reporter',
    storeId,
  });
  expect(await readCase(target)).toMatchObject({ status: 'open', storeId });
  expect(await readData('users/reporter')).toMatchObject({ reportedContentIds: [contentId] });
});

it('counts a user’s simultaneous reports of one item once', async () => {
  await Promise.all([sendReport(PRODUCT), sendReport(PRODUCT)]);

  expect((await readCase(PRODUCT))?.reasonCounts).toEqual({ spam: 1 });
});

it('counts the simultaneous reports of 20 users by reason', async () => {
  const users = await Promise.all(
    Array.from({ length: 20 }, (_, index) => createUser({ id: `user${index}` })),
  );

  await Promise.all(
    users.map((user, index) => sendReport(PRODUCT, user, index < 5 ? 'other' : 'spam')),
  );

  expect((await readCase(PRODUCT))?.reasonCounts).toEqual({ other: 5, spam: 15 });
});

it('keeps the reported content after the owner edits it', async () => {
  await sendReport(PRODUCT);
  await firestore.doc('products/product').update({ title: 'Edited', imageUrls: [] });

  await resolveCase(HIDE_PRODUCT);

  expect((await readCase(PRODUCT))?.snapshot).toMatchObject({
    title: 'Mug',
    imageUrls: ['one', 'two'],
  });
});

it('stores neither the author nor the position of a requirement', async () => {
  const { text, userId, lat, lng, geohash } = buildRequirement();

  await sendReport(REQUIREMENT);

  const stored = JSON.stringify([
    await readCase(REQUIREMENT),
    await readData('reports/reporter_requirement_requirement'),
  ]);
  expect(stored).toContain(text);
  expect([userId, lat, lng, geohash].filter((value) => stored.includes(`${value}`))).toEqual([]);
});

it.each<[string, ReportTarget, string, object]>([
  ['a hidden product', PRODUCT, 'products/product', { moderationStatus: 'hidden' }],
  ['a product of a hidden store', PRODUCT, 'stores/store', { status: 'hidden' }],
  [
    'a processing reel',
    { targetType: 'reel', targetId: 'reel' },
    'reels/reel',
    { status: 'processing' },
  ],
  ['a hidden requirement', REQUIREMENT, 'requirements/requirement', { moderationStatus: 'hidden' }],
  ['a requirement in another inbox', REQUIREMENT, 'users/reporter', { storeId: 'store' }],
  ['a requirement from a user without a store', REQUIREMENT, 'users/reporter', { storeId: null }],
])('refuses %s', async (_description, target, path, changes) => {
  await firestore.doc(path).update(changes);

  await expect(sendReport(target)).rejects.toMatchObject({ reason: 'target_unavailable' });
});

it('refuses the caller’s own content', async () => {
  const owner = await createUser({ id: 'owner', storeId: 'store' });

  await expect(sendReport(PRODUCT, owner)).rejects.toMatchObject({
    reason: 'report_own_content',
  });
});

it('refuses the report after the last one that the rate limit allows', async () => {
  await firestore.doc('rateLimits/reporter_reportContent').set({
    count: REPORT_RATE_LIMIT.maxCount - 1,
    expiresAt: new Date(Date.now() + REPORT_RATE_LIMIT.windowMs),
  });
  await sendReport(PRODUCT);

  await expect(sendReport(REQUIREMENT)).rejects.toMatchObject({ reason: 'rate_limited' });
});

it('evicts the oldest entry of a full reportedContentIds', async () => {
  const contentIds = Array.from(
    { length: MAX_REPORTED_CONTENT_COUNT },
    (_, index) => `reel_${index}`,
  );
  await firestore.doc('users/reporter').update({ reportedContentIds: contentIds });

  await sendReport(PRODUCT);

  const expectedIds = [...contentIds.slice(1), 'product_product'];
  expect(await readData('users/reporter')).toMatchObject({ reportedContentIds: expectedIds });
});

it.each([
  ['another user’s report reopens', 'other', 'open'],
  ['a repeated report does not reopen', 'reporter', 'dismissed'],
])('%s a dismissed case', async (_description, id, status) => {
  await sendReport(PRODUCT);
  await resolveCase({ ...PRODUCT, action: 'dismiss' });

  await sendReport(PRODUCT, await createUser({ id }));

  expect(await readCase(PRODUCT)).toMatchObject({ status });
});
