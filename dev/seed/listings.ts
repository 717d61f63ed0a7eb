import { LISTING_TYPES, SOURCE_COLLECTIONS } from '@/domain/listings/listing';
import { rebuildListings } from '@/functions/src/listings/rebuildListings';
import type { ServerContext } from '@/functions/src/platform/admin';

/** Builds every listing as the triggers would. Call it after all content has been seeded. */
export async function seedListings({ firestore }: ServerContext): Promise<void> {
  for (const type of LISTING_TYPES) {
    const { docs } = await firestore.collection(SOURCE_COLLECTIONS[type]).select().get();
    await rebuildListings(
      firestore,
      docs.map(({ id }) => ({ type, sourceId: id })),
    );
  }
}
