import { parseDocuments } from '@/domain/documents/conversion';
import type { Requirement } from '@/domain/requirements/requirement';
import { storeSchema } from '@/domain/stores/store';

import type { ServerContext } from '../platform/admin';
import { processInBatches } from '../platform/processInBatches';
import { restrictToCircle } from './circleQuery';
import { readRequirement, updateRequirement } from './documents';
import { reconcileEntries, reconcileEntry } from './entryWrites';

function reachNearbyStores(context: ServerContext, requirement: Requirement): Promise<void> {
  const { firestore } = context;
  const visibleStores = firestore
    .collection('stores')
    .where('category', '==', requirement.category)
    .where('status', '==', 'active')
    .where('moderationStatus', '==', 'visible');
  const circle = { center: requirement, radiusKm: requirement.radiusKm };

  return processInBatches(restrictToCircle(visibleStores, circle), async (transaction, batch) => {
    const current = await readRequirement(firestore, transaction, requirement.id);
    const stores = parseDocuments(batch, storeSchema);
    if (current) await reconcileEntries(context, transaction, current, stores);
  });
}

/** Gives every store that `requirement` reaches an inbox entry and a notification. */
export async function fanOutRequirement(
  context: ServerContext,
  requirement: Requirement,
): Promise<void> {
  const { firestore } = context;
  if (requirement.storeId === null) await reachNearbyStores(context, requirement);
  else await reconcileEntry(context, requirement.id, requirement.storeId);

  await firestore.runTransaction(async (transaction) => {
    const current = await readRequirement(firestore, transaction, requirement.id);
    // After a widening, the fan-out for the new radius is the one that completes.
    if (current?.radiusKm !== requirement.radiusKm || current.isFanOutComplete) return;
    updateRequirement(firestore, transaction, current, { isFanOutComplete: true });
  });
}
