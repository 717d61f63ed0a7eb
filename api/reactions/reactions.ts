import { collection, query, where } from 'firebase/firestore';

import { createBatchedRead } from '@/api/core/batchedRead';
import { callEndpoint } from '@/api/core/callEndpoint';
import { fetchDocuments } from '@/api/core/reads';
import { sendRequest } from '@/api/core/requests';
import { getListingId, type ListingTarget, type ListingType } from '@/domain/listings/listing';
import {
  type ReactionKind,
  reactionSchema,
  setReactionEndpoint,
} from '@/domain/reactions/reaction';
import type { Backend } from '@/services/backend/types';

export const reactionKeys = {
  state: (kind: ReactionKind, { type, sourceId }: ListingTarget) =>
    ['reactions', kind, type, sourceId] as const,
  savedLists: ['saved'] as const,
  savedList: (type: ListingType | null) => ['saved', type] as const,
};

const fetchReactionBatch = createBatchedRead(async (backend, listingIds) => {
  // Screens can open before Firebase Auth has restored `currentUser`.
  await sendRequest(() => backend.auth.authStateReady());
  return fetchDocuments(
    backend,
    query(
      collection(backend.firestore, 'reactions'),
      where('userId', '==', backend.auth.currentUser?.uid ?? null),
      where('listingId', 'in', listingIds),
    ),
    reactionSchema,
  );
});

/** Returns whether the signed-in user has the reaction. A page of cards shares one query. */
export async function fetchReactionState(
  backend: Backend,
  kind: ReactionKind,
  { type, sourceId }: ListingTarget,
): Promise<boolean> {
  const listingId = getListingId(type, sourceId);
  const reactions = await fetchReactionBatch(backend, listingId);
  return reactions.some((reaction) => reaction.listingId === listingId && reaction.kind === kind);
}

export function setReaction(
  backend: Backend,
  kind: ReactionKind,
  { type, sourceId }: ListingTarget,
  isActive: boolean,
): Promise<{ likeCount: number }> {
  const input = { kind, targetType: type, targetId: sourceId, isActive };
  return callEndpoint(backend, setReactionEndpoint, input);
}
