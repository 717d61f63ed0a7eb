import { writeDocuments } from '@/dev/seed/writeDocuments';
import { buildReelListing } from '@/domain/listings/buildListing';
import { addIndexFields } from '@/domain/listings/indexFields';
import type { Store } from '@/domain/stores/store';

import { getAdminFirestore } from './adminSdk';
import { buildReel } from './builders/reel';

/** Writes the listings of `0.mp4`, `1.mp4` and so on, newest first, without waiting for triggers. */
export function writeReelListings(store: Store, count: number): Promise<void> {
  const now = Date.now();
  const listings = Array.from({ length: count }, (_, index) => {
    const fields = {
      id: `${store.id}${index}`,
      videoUrl: `${index}.mp4`,
      caption: `Clip ${index}`,
    };
    const reel = buildReel({ ...fields, createdAt: now - index });
    return addIndexFields(buildReelListing(reel, store)!, '');
  });
  return writeDocuments(getAdminFirestore(), 'listings', listings);
}
