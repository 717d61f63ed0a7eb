import { isRequirementActive, type Requirement } from '@/domain/requirements/requirement';

import type { UserContext } from '../platform/callable';
import { readOwnRequirement, updateRequirement } from './documents';

/** Closes the caller's requirement. One that has already ended is returned unchanged. */
export function closeRequirement(
  context: UserContext,
  { requirementId }: { requirementId: string },
): Promise<Requirement> {
  const { firestore, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const requirement = await readOwnRequirement(context, transaction, requirementId);
    if (!isRequirementActive(requirement, now)) return requirement;
    return updateRequirement(firestore, transaction, requirement, { status: 'closed' });
  });
}
