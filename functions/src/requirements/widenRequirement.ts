import type { RadiusKm } from '@/domain/geo/searchArea';
import { RefusalError } from '@/domain/refusal';
import { isRequirementActive, type Requirement } from '@/domain/requirements/requirement';

import type { UserContext } from '../platform/callable';
import { readOwnRequirement, updateRequirement } from './documents';

/** Raises the radius of the caller's nearby requirement, which starts another fan-out. */
export function widenRequirement(
  context: UserContext,
  { requirementId, radiusKm }: { requirementId: string; radiusKm: RadiusKm },
): Promise<Requirement> {
  const { firestore, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const requirement = await readOwnRequirement(context, transaction, requirementId);
    if (requirement.targetType !== 'nearby') {
      throw new RefusalError('invalid_input', 'targetType must be nearby; received store');
    }
    if (!isRequirementActive(requirement, now)) {
      throw new RefusalError('requirement_ended', `Requirement ${requirementId} is not active`);
    }
    if (radiusKm <= requirement.radiusKm) return requirement;
    const changes = { radiusKm, isFanOutComplete: false };
    return updateRequirement(firestore, transaction, requirement, changes);
  });
}
