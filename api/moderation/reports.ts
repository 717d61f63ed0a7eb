import { collection, query, where } from 'firebase/firestore';

import { callEndpoint } from '@/api/core/callEndpoint';
import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { sendRequest } from '@/api/core/requests';
import {
  type ModerationCase,
  moderationCaseSchema,
  QUEUE_STATUSES,
  type QueueFilter,
  type Resolution,
  type ResolutionResult,
  resolveReportEndpoint,
} from '@/domain/moderation/moderationCase';
import { reportContentEndpoint, type ReportInput } from '@/domain/moderation/report';
import type { Backend } from '@/services/backend/types';

export const reportKeys = {
  isModerator: ['isModerator'] as const,
  queues: ['moderationQueue'] as const,
  queue: (filter: QueueFilter) => ['moderationQueue', filter] as const,
};

export function reportContent(backend: Backend, input: ReportInput): Promise<null> {
  return callEndpoint(backend, reportContentEndpoint, input);
}

/** Reads the claim from the current ID token, which is what the rules and callables receive. */
export async function fetchIsModerator({ auth }: Backend): Promise<boolean> {
  await sendRequest(() => auth.authStateReady());
  const { currentUser } = auth;
  if (!currentUser) return false;
  const { claims } = await sendRequest(() => currentUser.getIdTokenResult());
  return claims.moderator === true;
}

/** Reads one page of cases, last reported or resolved first. */
export function fetchCasePage(
  backend: Backend,
  filter: QueueFilter,
  cursor: PageCursor | null,
): Promise<Page<ModerationCase>> {
  const cases = collection(backend.firestore, 'moderationCases');
  return fetchPage(backend, query(cases, where('status', 'in', QUEUE_STATUSES[filter])), {
    schema: moderationCaseSchema,
    orderField: 'updatedAt',
    cursor,
  });
}

export function resolveReport(backend: Backend, resolution: Resolution): Promise<ResolutionResult> {
  return callEndpoint(backend, resolveReportEndpoint, resolution);
}
