import { buildUser } from '@/tests/support/builders/user';

import { type Caller, CALLERS } from './fixture';
import { denyRequest } from './ruleCase';

const FORMER_MODERATORS: Record<string, Caller> = {
  'whose claim is false': { token: { sub: 'moderator', moderator: false } },
  'whose account is being deleted': {
    ...CALLERS.moderator,
    documents: { 'users/moderator': buildUser({ isDeleting: true }) },
  },
  'whose account is deleted': { ...CALLERS.moderator, documents: { 'users/moderator': null } },
};

export const MODERATION_CASES = ['reports/report', 'moderationCases/case'].flatMap((path) => [
  ...Object.entries(FORMER_MODERATORS).map(([state, caller]) =>
    denyRequest(`to a moderator ${state}`, { operation: 'list', path, caller }),
  ),
  denyRequest('by store to its owner', { operation: 'list', path, fields: { storeId: 'store' } }),
]);
