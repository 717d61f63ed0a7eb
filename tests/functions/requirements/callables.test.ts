import type { Firestore } from 'firebase-admin/firestore';

import {
  MAX_ACTIVE_REQUIREMENT_COUNT,
  type RequirementDraft,
} from '@/domain/requirements/requirement';
import { DAY_MS } from '@/domain/time/durations';
import { startAccountDeletion } from '@/functions/src/account/startAccountDeletion';
import type { UserContext } from '@/functions/src/platform/callable';
import { closeRequirement } from '@/functions/src/requirements/closeRequirement';
import {
  createRequirement,
  POSTING_RATE_LIMIT,
} from '@/functions/src/requirements/createRequirement';
import { expireRequirements } from '@/functions/src/requirements/expireRequirements';
import { widenRequirement } from '@/functions/src/requirements/widenRequirement';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildRequirement, buildRequirementDraft } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';

const KEY = { requirementId: 'requirement' };

let firestore: Firestore;
let context: UserContext;

function postRequirement(overrides: Partial<RequirementDraft> = {}, caller = context) {
  return createRequirement(caller, buildRequirementDraft(overrides));
}

async function fillQuota(): Promise<void> {
  for (let index = 0; index < MAX_ACTIVE_REQUIREMENT_COUNT; index += 1) {
    await postRequirement({ id: `active${index}`, expiryDays: 1 });
  }
}

async function countRequirements(): Promise<number> {
  return (await firestore.collection('requirements').get()).size;
}

async function readStatus(): Promise<string> {
  return (await firestore.doc('requirements/requirement').get()).get('status');
}

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  const author = buildUser({ blockedStoreIds: ['blockedStore'] });
  context = createHandlerContext(firestore, await writeDocument(firestore, 'users', author));
});

describe('createRequirement', () => {
  it('stores the position rounded to 3 decimals', async () => {
    await postRequirement({ lat: 12.971642, lng: 77.594381 });

    const stored = await firestore.doc('requirements/requirement').get();
    expect(stored.data()).toMatchObject({ lat: 12.972, lng: 77.594, status: 'open' });
  });

  it('posts once when the same draft is sent twice at once', async () => {
    const [first, second] = await Promise.all([postRequirement(), postRequirement()]);

    expect(second).toEqual(first);
    const quota = await firestore.doc('requirementQuotas/shopper').get();
    expect(quota.get('requirementIds')).toEqual(['requirement']);
  });

  it('refuses a call that was in flight when the deletion of its account started', async () => {
    await startAccountDeletion(context);

    await expect(postRequirement()).rejects.toMatchObject({ reason: 'profile_missing' });
  });

  it("refuses the ID of another user's requirement", async () => {
    await writeDocument(firestore, 'requirements', buildRequirement({ userId: 'other' }));

    await expect(postRequirement()).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  it('keeps exactly 10 of 20 concurrent posts, and refuses the rest by the limit', async () => {
    const posts = Array.from({ length: 20 }, (_, index) => postRequirement({ id: `post${index}` }));

    const results = await Promise.allSettled(posts);

    const reasons = results.flatMap((result) => ('reason' in result ? result.reason.reason : []));
    expect(reasons).toEqual(Array(10).fill('requirement_limit'));
    expect(await countRequirements()).toBe(10);
  });

  it('accepts another post after one is closed', async () => {
    await fillQuota();
    await closeRequirement(context, { requirementId: 'active0' });

    await expect(postRequirement()).resolves.toMatchObject({ status: 'open' });
  });

  it('accepts another post after expiry, before the schedule has run', async () => {
    await fillQuota();

    const result = postRequirement({}, { ...context, now: context.now + DAY_MS });

    await expect(result).resolves.toMatchObject({ status: 'open' });
  });

  it('counts a closed post towards the rate limit', async () => {
    await firestore.doc('rateLimits/shopper_createRequirement').set({
      count: POSTING_RATE_LIMIT.maxCount - 1,
      expiresAt: new Date(context.now + POSTING_RATE_LIMIT.windowMs),
    });
    await postRequirement({ id: 'last' });
    await closeRequirement(context, { requirementId: 'last' });

    await expect(postRequirement()).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  it.each([
    ['their own store', buildStore({ ownerId: 'shopper' }), 'requirement_own_store'],
    ['a hidden store', buildStore({ status: 'hidden' }), 'requirement_store_unavailable'],
    ['a blocked store', buildStore({ id: 'blockedStore' }), 'requirement_store_unavailable'],
  ])('refuses a user who targets %s', async (_description, store, reason) => {
    await writeDocument(firestore, 'stores', store);

    await expect(postRequirement({ storeId: store.id })).rejects.toMatchObject({ reason });
  });

  it('refuses a missing target store', async () => {
    const result = postRequirement({ storeId: 'missing' });

    await expect(result).rejects.toMatchObject({ reason: 'requirement_store_unavailable' });
  });
});

describe('closeRequirement', () => {
  it("refuses another user's requirement", async () => {
    await writeDocument(firestore, 'requirements', buildRequirement({ userId: 'other' }));

    const result = closeRequirement(context, KEY);

    await expect(result).rejects.toMatchObject({ reason: 'requirement_missing' });
  });

  it('leaves an expired requirement expired', async () => {
    await writeDocument(firestore, 'requirements', buildRequirement({ status: 'expired' }));

    await closeRequirement(context, KEY);

    expect(await readStatus()).toBe('expired');
  });
});

describe('widenRequirement', () => {
  it('never narrows the radius', async () => {
    await postRequirement({ radiusKm: 10 });

    const result = widenRequirement(context, { ...KEY, radiusKm: 3 });

    await expect(result).resolves.toMatchObject({ radiusKm: 10 });
  });

  it.each([
    [{ status: 'closed' }, 'requirement_ended'],
    [{ userId: 'other' }, 'requirement_missing'],
    [{ targetType: 'store', storeId: 'store' }, 'invalid_input'],
  ] as const)('refuses a requirement with %j', async (fields, reason) => {
    await writeDocument(firestore, 'requirements', buildRequirement(fields));

    const result = widenRequirement(context, { ...KEY, radiusKm: 10 });

    await expect(result).rejects.toMatchObject({ reason });
  });
});

describe('expireRequirements', () => {
  it.each([
    ['open', 0, 'expired'],
    ['answered', -1, 'expired'],
    ['open', 1, 'open'],
    ['closed', -1, 'closed'],
  ] as const)('turns %s, expiring in %d ms, into %s', async (status, offsetMs, expectedStatus) => {
    const requirement = buildRequirement({ status, expiresAt: context.now + offsetMs });
    await writeDocument(firestore, 'requirements', requirement);

    await expireRequirements(context);

    expect(await readStatus()).toBe(expectedStatus);
  });
});
