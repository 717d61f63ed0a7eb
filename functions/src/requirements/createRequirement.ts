import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import {
  convertToDocumentData,
  parseDocument,
  parseDocuments,
} from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';
import { reachesStore } from '@/domain/requirements/inboxEntry';
import {
  buildNewRequirement,
  isRequirementActive,
  MAX_ACTIVE_REQUIREMENT_COUNT,
  type Requirement,
  type RequirementDraft,
  requirementSchema,
} from '@/domain/requirements/requirement';
import { HOUR_MS } from '@/domain/time/durations';

import type { UserContext } from '../platform/callable';
import { checkRateLimit } from '../platform/rateLimit';
import { readStore } from '../stores/readStore';
import { readActiveUser } from '../users/readActiveUser';
import { readRequirement } from './documents';

/** Without it, posting and closing in a loop would flood every inbox nearby. */
export const POSTING_RATE_LIMIT = { name: 'createRequirement', maxCount: 30, windowMs: HOUR_MS };

/** Every requirement that may still be active. Locking this document serializes a user's posts. */
const quotaSchema = z.object({ requirementIds: z.array(z.string()) });

/** Refuses a user at the limit. Returns the function that adds a requirement to their quota. */
async function checkQuota(
  { firestore, userId, now }: UserContext,
  transaction: Transaction,
): Promise<(requirementId: string) => void> {
  const reference = firestore.collection('requirementQuotas').doc(userId);
  let ids = parseDocument(await transaction.get(reference), quotaSchema)?.requirementIds ?? [];

  if (ids.length >= MAX_ACTIVE_REQUIREMENT_COUNT) {
    const references = ids.map((id) => firestore.collection('requirements').doc(id));
    const snapshots = (await transaction.getAll(...references)).filter(({ exists }) => exists);
    ids = parseDocuments(snapshots, requirementSchema)
      .filter((requirement) => isRequirementActive(requirement, now))
      .map(({ id }) => id);
  }
  if (ids.length >= MAX_ACTIVE_REQUIREMENT_COUNT) {
    const message = `A user may have at most ${MAX_ACTIVE_REQUIREMENT_COUNT} active requirements`;
    throw new RefusalError('requirement_limit', message, { count: MAX_ACTIVE_REQUIREMENT_COUNT });
  }
  return (requirementId) =>
    transaction.set(reference, { userId, requirementIds: [...ids, requirementId] });
}

/** Posts `draft`, or returns the requirement that has its ID, so that a retry posts once. */
export function createRequirement(
  context: UserContext,
  draft: RequirementDraft,
): Promise<Requirement> {
  const { firestore, userId, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, transaction);
    const storedRequirement = await readRequirement(firestore, transaction, draft.id);
    if (storedRequirement?.userId === userId) return storedRequirement;
    if (storedRequirement) throw new RefusalError('invalid_input', `id ${draft.id} is in use`);

    const targetStore =
      draft.storeId === null ? null : await readStore(firestore, transaction, draft.storeId);
    const requirement = buildNewRequirement(draft, { userId, targetStore, now });
    if (targetStore?.ownerId === userId) {
      throw new RefusalError('requirement_own_store', `The caller owns store ${draft.storeId}`);
    }
    const isReachable = targetStore && reachesStore(requirement, targetStore, user.blockedStoreIds);
    if (draft.storeId !== null && !isReachable) {
      const message = `Store ${draft.storeId} is missing, hidden or blocked`;
      throw new RefusalError('requirement_store_unavailable', message);
    }

    const addToQuota = await checkQuota(context, transaction);
    const addUses = await checkRateLimit(context, transaction, POSTING_RATE_LIMIT);
    addToQuota(requirement.id);
    addUses(1);
    transaction.create(
      firestore.collection('requirements').doc(requirement.id),
      convertToDocumentData(requirement),
    );
    return requirement;
  });
}
