import { collection, limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { callEndpoint } from '@/api/core/callEndpoint';
import { type LiveQueryOptions, watchDocuments } from '@/api/core/subscriptions';
import { watchPrivateDocument } from '@/api/core/watchPrivateDocument';
import type { RadiusKm } from '@/domain/geo/searchArea';
import {
  closeRequirementEndpoint,
  createRequirementEndpoint,
  widenRequirementEndpoint,
} from '@/domain/requirements/endpoints';
import {
  ACTIVE_STATUSES,
  MAX_ACTIVE_REQUIREMENT_COUNT,
  type Requirement,
  type RequirementDraft,
  requirementSchema,
} from '@/domain/requirements/requirement';
import type { Backend } from '@/services/backend/types';

export const requirementKeys = {
  list: (maxCount: number) => ['requirements', 'list', maxCount] as const,
  active: () => ['requirements', 'active'] as const,
  detail: (requirementId: string) => ['requirements', 'detail', requirementId] as const,
};

function queryOwnRequirements(backend: Backend, userId: string): Query {
  return query(collection(backend.firestore, 'requirements'), where('userId', '==', userId));
}

export function getRequirementsQuery(
  backend: Backend,
  userId: string,
  maxCount: number,
): LiveQueryOptions<Requirement[]> {
  const newest = query(
    queryOwnRequirements(backend, userId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return {
    queryKey: requirementKeys.list(maxCount),
    subscribe: watchDocuments(backend, newest, requirementSchema),
  };
}

export function getActiveRequirementsQuery(
  backend: Backend,
  userId: string,
): LiveQueryOptions<Requirement[]> {
  const active = query(
    queryOwnRequirements(backend, userId),
    where('status', 'in', ACTIVE_STATUSES),
    orderBy('expiresAt', 'desc'),
    limit(MAX_ACTIVE_REQUIREMENT_COUNT),
  );
  return {
    queryKey: requirementKeys.active(),
    subscribe: watchDocuments(backend, active, requirementSchema),
  };
}

export function getRequirementQuery(
  backend: Backend,
  requirementId: string,
): LiveQueryOptions<Requirement | null> {
  return {
    queryKey: requirementKeys.detail(requirementId),
    subscribe: watchPrivateDocument(backend, 'requirements', requirementId, requirementSchema),
  };
}

export function createRequirement(backend: Backend, draft: RequirementDraft): Promise<Requirement> {
  return callEndpoint(backend, createRequirementEndpoint, draft);
}

export function closeRequirement(backend: Backend, requirementId: string): Promise<Requirement> {
  return callEndpoint(backend, closeRequirementEndpoint, { requirementId });
}

export function widenRequirement(
  backend: Backend,
  requirementId: string,
  radiusKm: RadiusKm,
): Promise<Requirement> {
  return callEndpoint(backend, widenRequirementEndpoint, { requirementId, radiusKm });
}
