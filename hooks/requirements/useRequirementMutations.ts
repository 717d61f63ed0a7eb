import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { generateDocumentId } from '@/api/core/writes';
import {
  closeRequirement,
  createRequirement,
  requirementKeys,
  widenRequirement,
} from '@/api/requirements/requirements';
import type { RadiusKm } from '@/domain/geo/searchArea';
import { RefusalError } from '@/domain/refusal';
import {
  matchesFormValues,
  type Requirement,
  type RequirementFormValues,
} from '@/domain/requirements/requirement';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useBackend } from '@/hooks/useServices';
import { getErrorMessage } from '@/locales/errorMessages';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/state/toast';

type RequirementMutation<Variables> = UseMutationResult<Requirement, Error, Variables>;

export function isLimitRefusal(error: Error | null): boolean {
  return error instanceof RefusalError && error.reason === 'requirement_limit';
}

/** Every attempt of one form has the same ID, so a retry or a double tap posts once. */
export function usePostRequirement(): RequirementMutation<RequirementFormValues> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { center, radiusKm } = useSearchArea();
  const [id] = useState(() => generateDocumentId(backend));
  return useMutation({
    mutationFn: (values) =>
      createRequirement(backend, { ...values, id, lat: center.lat, lng: center.lng, radiusKm }),
    onSuccess(requirement, values) {
      queryClient.setQueryData(requirementKeys.detail(id), requirement);
      if (!matchesFormValues(requirement, values)) {
        showToast(i18n.t('requirements.form.earlierVersionPosted'), 'error');
      }
    },
    onError(error) {
      if (!isLimitRefusal(error)) showToast(getErrorMessage(error), 'error');
    },
    meta: { showsOwnError: true },
  });
}

export function useCloseRequirement(): RequirementMutation<string> {
  const backend = useBackend();
  return useMutation({ mutationFn: (requirementId) => closeRequirement(backend, requirementId) });
}

export function useWidenRequirement(requirementId: string): RequirementMutation<RadiusKm> {
  const backend = useBackend();
  return useMutation({
    mutationFn: (radiusKm) => widenRequirement(backend, requirementId, radiusKm),
  });
}
