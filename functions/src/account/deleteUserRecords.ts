import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { parseDocuments } from '@/domain/documents/conversion';
import { reactionSchema } from '@/domain/reactions/reaction';

import { setFollow } from '../follows/setFollow';
import { getCaseReference } from '../moderation/reportedContent';
import type { ServerContext } from '../platform/admin';
import { setReaction } from '../reactions/setReaction';
import { deleteDocuments } from './deleteDocuments';
import { detachBills } from './detachBills';

/** The most values that an `in` filter accepts. */
const PAGE_SIZE = 30;

/** The collections whose documents go with the user that their `userId` names. */
const USER_COLLECTIONS = [
  'follows',
  'reactions',
  'notifications',
  'reports',
  'spendingSummaries',
  'insights',
  'requirementQuotas',
  'rateLimits',
  'billCodes',
];

const REQUIREMENT_COLLECTIONS = ['inboxEntries', 'replies', 'notifications'];

async function visitPages(
  query: Query,
  visitPage: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let { docs } = await query.limit(PAGE_SIZE).get();
  while (docs.length > 0) {
    await visitPage(docs);
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
}

/** A requirement goes after its dependants, which nothing else links to the user. */
async function deleteRequirements(
  firestore: Firestore,
  requirements: QueryDocumentSnapshot[],
): Promise<void> {
  const requirementIds = requirements.map(({ id }) => id);
  await deleteDocuments(firestore, REQUIREMENT_COLLECTIONS, 'requirementId', requirementIds);
  const batch = firestore.batch();
  for (const { id, ref } of requirements) {
    batch.delete(getCaseReference(firestore, { targetType: 'requirement', targetId: id }));
    batch.delete(ref);
  }
  await batch.commit();
}

/** Deletes everything that a user has as a shopper, except the profile. Idempotent. */
export async function deleteUserRecords(
  { firestore, now }: ServerContext,
  userId: string,
): Promise<void> {
  const caller = { firestore, userId, now };
  const queryOwn = (collectionName: string): Query =>
    firestore.collection(collectionName).where('userId', '==', userId);

  await visitPages(queryOwn('requirements'), (page) => deleteRequirements(firestore, page));

  // The toggles' own handlers change a count in the transaction that deletes its document.
  await visitPages(queryOwn('follows'), async (follows) => {
    for (const follow of follows) {
      await setFollow(caller, { storeId: follow.get('storeId'), isFollowing: false });
    }
  });
  await visitPages(queryOwn('reactions').where('kind', '==', 'like'), (likes) =>
    Promise.all(
      parseDocuments(likes, reactionSchema).map(({ kind, targetType, targetId }) =>
        setReaction(caller, { kind, targetType, targetId, isActive: false }),
      ),
    ),
  );

  await detachBills(firestore, 'userId', userId);
  await deleteDocuments(firestore, USER_COLLECTIONS, 'userId', [userId]);
}
