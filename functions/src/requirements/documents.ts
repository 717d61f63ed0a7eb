import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';
import { type Requirement, requirementSchema } from '@/domain/requirements/requirement';

import type { SignedInContext } from '../platform/callable';

export async function readRequirement(
  firestore: Firestore,
  transaction: Transaction,
  requirementId: string,
): Promise<Requirement | null> {
  const reference = firestore.collection('requirements').doc(requirementId);
  return parseDocument(await transaction.get(reference), requirementSchema);
}

/** Refuses a missing requirement and another user's alike, so that an ID reveals nothing. */
export async function readOwnRequirement(
  { firestore, userId }: SignedInContext,
  transaction: Transaction,
  requirementId: string,
): Promise<Requirement> {
  const requirement = await readRequirement(firestore, transaction, requirementId);
  if (requirement?.userId !== userId) {
    throw new RefusalError('requirement_missing', `The caller has no requirement ${requirementId}`);
  }
  return requirement;
}

export function updateRequirement(
  firestore: Firestore,
  transaction: Transaction,
  requirement: Requirement,
  changes: Partial<Pick<Requirement, 'status' | 'replyCount' | 'radiusKm' | 'isFanOutComplete'>>,
): Requirement {
  transaction.update(firestore.collection('requirements').doc(requirement.id), changes);
  return { ...requirement, ...changes };
}
