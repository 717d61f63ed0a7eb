import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import type { Reel } from '@/domain/reels/reel';
import { assertVideoLimits } from '@/domain/reels/videoLimits';
import { RefusalError } from '@/domain/refusal';

import { requireStoreId, type UserContext } from '../platform/callable';
import type { VideoInspector } from './videoInspector';

/** Refuses a reel that is missing, removed or another store's. */
function isAwaitingVideo(snapshot: DocumentSnapshot, storeId: string): boolean {
  if (snapshot.get('storeId') !== storeId || snapshot.get('status') === 'removed') {
    throw new RefusalError('reel_denied', `reelId ${snapshot.id} is not a reel of the caller`);
  }
  return snapshot.get('status') !== 'live';
}

/**
 * Makes the reel live with `videoUrl`, or marks it failed and throws the cause. A live reel stays
 * as it is. A failed one is accepted, since a slow upload can outlast the processing timeout.
 */
export async function confirmReel(
  context: UserContext,
  inspectVideo: VideoInspector,
  { reelId, videoUrl }: { reelId: string; videoUrl: string },
): Promise<null> {
  const { firestore, now } = context;
  const storeId = requireStoreId(context);
  const reference = firestore.collection('reels').doc(reelId);
  if (!isAwaitingVideo(await reference.get(), storeId)) return null;

  // The owner can remove the reel during the inspection, so its state is read again.
  const updateReel = (fields: Partial<Reel>): Promise<void> =>
    firestore.runTransaction(async (transaction) => {
      if (!isAwaitingVideo(await transaction.get(reference), storeId)) return;
      transaction.update(reference, convertToDocumentData({ ...fields, updatedAt: now }));
    });

  try {
    assertVideoLimits(await inspectVideo(context, videoUrl));
  } catch (error) {
    const failureReason = error instanceof RefusalError ? error.reason : 'upload_failed';
    await updateReel({ status: 'failed', failureReason });
    throw error;
  }
  // Feeds sort by `createdAt`, and a reel that is retried days later is still new to shoppers.
  await updateReel({ status: 'live', videoUrl, failureReason: null, createdAt: now });
  return null;
}
