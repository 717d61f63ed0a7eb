import { fetchFirstValue } from '@/api/core/subscriptions';
import { generateDocumentId } from '@/api/core/writes';
import { getInboxQuery } from '@/api/requirements/inbox';
import { createReply } from '@/api/requirements/replies';
import { createRequirement } from '@/api/requirements/requirements';
import type { Store } from '@/domain/stores/store';

import { getAdminFirestore } from './adminSdk';
import { buildRequirementDraft } from './builders/requirement';
import { moveNorth } from './testLocations';
import {
  createTestStoreOwner,
  createTestUser,
  type TestStoreOwner,
  type TestUser,
} from './testUsers';
import { waitUntil } from './waitUntil';

export const REQUIREMENT_TEXT = buildRequirementDraft().text;

export async function postRequirement({ backend, location }: TestUser): Promise<string> {
  const draft = buildRequirementDraft({ id: generateDocumentId(backend), ...location });
  return (await createRequirement(backend, draft)).id;
}

export async function readInboxTexts({ backend, store }: TestStoreOwner): Promise<string[]> {
  const entries = await fetchFirstValue(getInboxQuery(backend, store.id, 'pending', 20).subscribe);
  return entries.map(({ text }) => text);
}

export async function readRequirements({ userId }: TestUser) {
  const query = getAdminFirestore().collection('requirements').where('userId', '==', userId);
  return (await query.orderBy('createdAt', 'desc').get()).docs.map((snapshot) => snapshot.data());
}

/** A shopper whose requirement has reached the one food store near them. */
export async function createOpenRequirement(storeFields: Partial<Store> = {}) {
  const shopper = await createTestUser();
  const owner = await createTestStoreOwner({
    ...storeFields,
    location: moveNorth(shopper.location, 2),
  });
  const requirementId = await postRequirement(shopper);
  await waitUntil(async () => expect(await readInboxTexts(owner)).toEqual([REQUIREMENT_TEXT]));
  // A reply shows its store's listing, which another trigger writes.
  const listing = getAdminFirestore().doc(`listings/store_${owner.store.id}`);
  await waitUntil(async () => expect((await listing.get()).exists).toBe(true));
  return { shopper, owner, requirementId };
}

export function sendReply(
  { backend, store }: TestStoreOwner,
  requirementId: string,
): Promise<void> {
  const details = { message: 'Ready by six.', price: 900, availability: 'limited' } as const;
  return createReply(backend, { ...details, requirementId, storeId: store.id, currency: 'INR' });
}
