import { ENTRY_RETENTION_MS } from '@/domain/requirements/inboxEntry';
import { DAY_MS } from '@/domain/time/durations';
import { purgeInboxEntries } from '@/functions/src/requirements/purgeInboxEntries';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';

import {
  context,
  postRequirement,
  readCollection,
  readRequirement,
  resetFixture,
  sendReply,
} from './fixture';

const EXPIRES_AT = Date.now() + DAY_MS;
const PURGE_AT = EXPIRES_AT + ENTRY_RETENTION_MS;

beforeEach(async () => {
  await resetFixture();
  await postRequirement({ expiresAt: EXPIRES_AT });
  await sendReply();
});

it.each([
  [-1, 1],
  [0, 0],
])('%d ms after the retention period, leaves %d entries', async (offsetMs, expectedCount) => {
  await purgeInboxEntries({ ...context, now: PURGE_AT + offsetMs });

  expect(await readCollection('inboxEntries')).toHaveLength(expectedCount);
});

it("keeps the author's replies and counts", async () => {
  await purgeInboxEntries({ ...context, now: PURGE_AT });

  expect(await readCollection('replies')).toHaveLength(1);
  expect(await readRequirement()).toMatchObject({ replyCount: 1, reachedStoreCount: 1 });
});

it('is not undone by a later trigger of the requirement', async () => {
  await purgeInboxEntries({ ...context, now: PURGE_AT });

  await syncRequirement({ ...context, now: PURGE_AT }, 'requirement');

  expect(await readCollection('inboxEntries')).toEqual([]);
});
