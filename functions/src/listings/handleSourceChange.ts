import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { buildStoreListing, getStoreFields } from '@/domain/listings/buildListing';
import type { ListingType } from '@/domain/listings/listing';

import { parseVisibleStore } from './currentListings';
import { rebuildListings, rebuildStoreListings } from './rebuildListings';

// A change decides only whether to rebuild. What is written comes from the current documents,
// so a replayed or reordered event is harmless.
export interface SourceChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

function hasChanged(
  { before, after }: SourceChange,
  selectValue: (snapshot: DocumentSnapshot) => unknown,
): boolean {
  return !isDeepStrictEqual(selectValue(before), selectValue(after));
}

async function handleStoreChange(firestore: Firestore, change: SourceChange): Promise<void> {
  const storeId = change.after.id;
  const before = parseVisibleStore(change.before);
  const after = parseVisibleStore(change.after);

  if (!isDeepStrictEqual(before && getStoreFields(before), after && getStoreFields(after))) {
    await rebuildStoreListings(firestore, storeId);
  } else if (
    !isDeepStrictEqual(before && buildStoreListing(before), after && buildStoreListing(after))
  ) {
    await rebuildListings(firestore, [{ type: 'store', sourceId: storeId }]);
  }
}

/** Rebuilds the listings that depend on what changed. Only a reel's listing holds a count. */
export async function handleSourceChange(
  firestore: Firestore,
  type: ListingType,
  change: SourceChange,
): Promise<void> {
  if (type === 'store') return handleStoreChange(firestore, change);
  if (type === 'reel' || hasChanged(change, (snapshot) => ({ ...snapshot.data(), likeCount: 0 }))) {
    await rebuildListings(firestore, [{ type, sourceId: change.after.id }]);
  }
}
