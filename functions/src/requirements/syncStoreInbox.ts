import type { Query } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections/chunk';
import { parseDocument, parseDocuments } from '@/domain/documents/conversion';
import { RADIUS_OPTIONS_KM } from '@/domain/geo/searchArea';
import { reachesStore } from '@/domain/requirements/inboxEntry';
import { ACTIVE_STATUSES, requirementSchema } from '@/domain/requirements/requirement';
import { isStoreVisible, type Store, storeSchema } from '@/domain/stores/store';

import type { ServerContext } from '../platform/admin';
import { restrictToCircle } from './circleQuery';
import { reconcileEntry } from './entryWrites';
import { deleteReplies } from './syncReply';

/** The two statuses double the disjunctions, and a query may have 100 filters over all of them. */
const MAX_RANGE_COUNT = 6;
const CONCURRENT_TRANSACTION_COUNT = 10;

/** Searches each radius on its own, so that a 1 km requirement is not read from 25 km away. */
async function findReachingRequirementIds(
  { firestore }: ServerContext,
  store: Store,
): Promise<string[]> {
  const active = firestore.collection('requirements').where('status', 'in', ACTIVE_STATUSES);
  const nearby = active.where('targetType', '==', 'nearby').where('category', '==', store.category);
  const queries = RADIUS_OPTIONS_KM.map((radiusKm) =>
    restrictToCircle(
      nearby.where('radiusKm', '==', radiusKm),
      { center: store, radiusKm },
      MAX_RANGE_COUNT,
    ),
  );
  const results = await Promise.all(
    [active.where('storeId', '==', store.id), ...queries].map((query) => query.get()),
  );
  // The author's blocked stores are checked later, in the transaction that writes the entry.
  return results
    .flatMap(({ docs }) => parseDocuments(docs, requirementSchema))
    .filter((requirement) => reachesStore(requirement, store, []))
    .map(({ id }) => id);
}

async function readRequirementIds(entries: Query): Promise<string[]> {
  const { docs } = await entries.select('requirementId').get();
  return docs.map((entry) => entry.get('requirementId'));
}

/** Reconciles a store's inbox with the active requirements. A deleted store loses its replies. */
export async function syncStoreInbox(context: ServerContext, storeId: string): Promise<void> {
  const { firestore } = context;
  const store = parseDocument(await firestore.collection('stores').doc(storeId).get(), storeSchema);
  if (!store) await deleteReplies(context, 'storeId', storeId);

  const entries = firestore.collection('inboxEntries').where('storeId', '==', storeId);
  const requirementIds = new Set([
    ...(await readRequirementIds(store ? entries.where('isActive', '==', true) : entries)),
    ...(store && isStoreVisible(store) ? await findReachingRequirementIds(context, store) : []),
  ]);
  for (const chunk of splitIntoChunks([...requirementIds], CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(chunk.map((id) => reconcileEntry(context, id, storeId)));
  }
}
