import { FieldValue } from 'firebase-admin/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import { buildReaction, type ReactionKey } from '@/domain/reactions/reaction';
import { RefusalError } from '@/domain/refusal';

import { getSourceReference, isTargetVisible } from '../listings/currentListings';
import type { SignedInContext } from '../platform/callable';
import { readActiveUser } from '../users/readActiveUser';

/**
 * Moves the caller's reaction to the state `isActive`, so that a retry changes nothing. The
 * transaction locks only the caller's documents: reading the target would abort concurrent likes.
 * Only adding requires an active profile, because account deletion removes likes with this function.
 */
export async function setReaction(
  { firestore, userId, now }: Pick<SignedInContext, 'firestore' | 'userId' | 'now'>,
  { isActive, ...key }: ReactionKey & { isActive: boolean },
): Promise<{ likeCount: number }> {
  const reaction = buildReaction(userId, key, now);
  const target = { type: key.targetType, sourceId: key.targetId };
  if (isActive && !(await isTargetVisible(firestore, target))) {
    throw new RefusalError('target_unavailable', `${reaction.listingId} is hidden or deleted`);
  }

  const reference = firestore.collection('reactions').doc(reaction.id);
  const source = await getSourceReference(firestore, target).get();
  const countChange = await firestore.runTransaction(async (transaction) => {
    if (isActive) await readActiveUser({ firestore, userId }, transaction);
    const stored = await transaction.get(reference);
    if (stored.exists === isActive) return 0;

    if (isActive) transaction.create(reference, convertToDocumentData(reaction));
    else transaction.delete(reference);

    if (key.kind !== 'like' || !source.createTime) return 0;
    // A target that was deleted and created again under its ID does not count the earlier likes.
    if (stored.createTime && stored.createTime < source.createTime) return 0;
    const change = isActive ? 1 : -1;
    transaction.update(source.ref, { likeCount: FieldValue.increment(change) });
    return change;
  });
  return { likeCount: (source.get('likeCount') ?? 0) + countChange };
}
