import { collection, doc, type Query, query, serverTimestamp, where } from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchCount, fetchDocument } from '@/api/core/reads';
import { commitWrites } from '@/api/core/writes';
import { idSchema } from '@/domain/documents/fields';
import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import { INTERRUPTED_REASON, type Reel, type ReelDetails, reelSchema } from '@/domain/reels/reel';
import type { RefusalReason } from '@/domain/refusalReasons';
import type { Backend } from '@/services/backend/types';

const DENIED_REASON = 'reel_denied';

function buildOwnReelQuery(backend: Backend, storeId: string, statuses: Reel['status'][]): Query {
  return query(
    collection(backend.firestore, 'reels'),
    where('storeId', '==', storeId),
    where('status', 'in', statuses),
  );
}

export function fetchOwnReelPage(
  backend: Backend,
  storeId: string,
  cursor: PageCursor | null,
): Promise<Page<Reel>> {
  const reelQuery = buildOwnReelQuery(backend, storeId, ['processing', 'live', 'failed']);
  return fetchPage(backend, reelQuery, { schema: reelSchema, orderField: 'createdAt', cursor });
}

export function fetchLiveReelCount(backend: Backend, storeId: string): Promise<number> {
  const liveReels = buildOwnReelQuery(backend, storeId, ['live']);
  return fetchCount(backend, query(liveReels, where('moderationStatus', '==', 'visible')));
}

/** Returns `null` for a reel that is missing, removed or another store's. */
export async function fetchOwnReel(
  backend: Backend,
  storeId: string,
  id: string,
): Promise<Reel | null> {
  if (!idSchema.safeParse(id).success) return null;
  const reel = await fetchDocument(backend, doc(backend.firestore, 'reels', id), reelSchema);
  return reel?.storeId === storeId && reel.status !== 'removed' ? reel : null;
}

export function updateReel(backend: Backend, id: string, fields: Partial<Reel>): Promise<void> {
  const data = { ...fields, updatedAt: serverTimestamp() };
  return commitWrites(backend, DENIED_REASON, (transaction) =>
    transaction.update(doc(backend.firestore, 'reels', id), data),
  );
}

/** Stores the reel as processing: a new one, or the one that an earlier attempt with `id` left. */
export async function saveProcessingReel(
  backend: Backend,
  storeId: string,
  id: string,
  details: ReelDetails,
): Promise<void> {
  const fields = { ...details, status: 'processing', failureReason: null } as const;
  if (await fetchOwnReel(backend, storeId, id)) return updateReel(backend, id, fields);
  await commitWrites(backend, DENIED_REASON, (transaction) =>
    transaction.set(doc(backend.firestore, 'reels', id), {
      ...fields,
      ...INITIAL_MODERATION_STATE,
      storeId,
      videoUrl: null,
      thumbUrl: null,
      likeCount: 0,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
  );
}

export function markReelFailed(
  backend: Backend,
  id: string,
  failureReason: RefusalReason,
): Promise<void> {
  return updateReel(backend, id, { status: 'failed', failureReason });
}

/** Changes only a reel that is still processing, since the caller's copy can be out of date. */
export function markReelInterrupted(backend: Backend, id: string): Promise<void> {
  const reference = doc(backend.firestore, 'reels', id);
  const fields = { status: 'failed', failureReason: INTERRUPTED_REASON };
  return commitWrites(backend, DENIED_REASON, async (transaction) => {
    if ((await transaction.get(reference)).get('status') !== 'processing') return;
    transaction.update(reference, { ...fields, updatedAt: serverTimestamp() });
  });
}

/** Clearing the URLs is what makes the server delete the files. */
export function removeReel(backend: Backend, id: string): Promise<void> {
  return updateReel(backend, id, { status: 'removed', videoUrl: null, thumbUrl: null });
}
