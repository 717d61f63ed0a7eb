import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { writeDocuments } from '@/dev/seed/writeDocuments';
import { getGeohash } from '@/domain/geo/coordinates';
import type { Requirement } from '@/domain/requirements/requirement';
import type { Store } from '@/domain/stores/store';
import type { UserContext } from '@/functions/src/platform/callable';
import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';
import { syncStoreInbox } from '@/functions/src/requirements/syncStoreInbox';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildReply, buildRequirement } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { moveNorth } from '@/tests/support/testLocations';

export const REPLY_KEY = { requirementId: 'requirement', storeId: 'store' };
const FAR_POSITION = moveNorth(buildRequirement(), 5.01);
export const OUTSIDE_RADIUS = { ...FAR_POSITION, geohash: getGeohash(FAR_POSITION) };

export let firestore: Firestore;
export let context: UserContext;

export async function writeStores(count: number): Promise<Store[]> {
  const stores = Array.from({ length: count }, (_, index) => buildStore({ id: `store${index}` }));
  await writeDocuments(firestore, 'stores', stores);
  return stores;
}

export async function postRequirement(overrides: Partial<Requirement> = {}): Promise<void> {
  await writeDocument(firestore, 'requirements', buildRequirement(overrides));
  await syncRequirement(context, 'requirement');
}

export async function changeRequirement(changes: Partial<Requirement>): Promise<void> {
  await firestore.doc('requirements/requirement').update(changes);
  await syncRequirement(context, 'requirement');
}

export async function changeStore(changes: Partial<Store>): Promise<void> {
  await firestore.doc('stores/store').update(changes);
  await syncStoreInbox(context, 'store');
}

export async function sendReply(storeId = 'store'): Promise<void> {
  await writeDocument(firestore, 'replies', buildReply({ storeId }));
  await syncReply(context, { ...REPLY_KEY, storeId });
}

export async function readCollection(name: string): Promise<DocumentData[]> {
  return (await firestore.collection(name).get()).docs.map((snapshot) => snapshot.data());
}

export async function readRequirement(): Promise<DocumentData | undefined> {
  return (await firestore.doc('requirements/requirement').get()).data();
}

export function readDerivedDocuments(): Promise<DocumentData[][]> {
  return Promise.all(['requirements', 'inboxEntries', 'notifications'].map(readCollection));
}

/** Stores the author, and one store that the default requirement reaches. */
export async function resetFixture(): Promise<void> {
  firestore = await resetIsolatedFirestore();
  context = createHandlerContext(firestore, await writeDocument(firestore, 'users', buildUser()));
  await writeDocument(firestore, 'stores', buildStore());
}
