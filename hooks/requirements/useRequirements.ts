import type { UseQueryResult } from '@tanstack/react-query';

import {
  getActiveRequirementsQuery,
  getRequirementQuery,
  getRequirementsQuery,
} from '@/api/requirements/requirements';
import type { Requirement } from '@/domain/requirements/requirement';
import { type LiveList, useLiveList } from '@/hooks/core/useLiveList';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export function useRequirements(): LiveList<Requirement> {
  const backend = useBackend();
  const { id } = useProfile();
  return useLiveList((maxCount) => getRequirementsQuery(backend, id, maxCount));
}

export function useActiveRequirements(): UseQueryResult<Requirement[]> {
  return useLiveQuery(getActiveRequirementsQuery(useBackend(), useProfile().id));
}

/** The data is `null` for a requirement that is deleted or another user's. */
export function useRequirement(requirementId: string): UseQueryResult<Requirement | null> {
  return useLiveQuery(getRequirementQuery(useBackend(), requirementId));
}
