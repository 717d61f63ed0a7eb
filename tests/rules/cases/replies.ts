import { REPLY_MESSAGE_MAX_LENGTH, replyDetailsSchema } from '@/domain/requirements/reply';
import { ACTIVE_STATUSES, type Requirement } from '@/domain/requirements/requirement';
import { buildRequirement } from '@/tests/support/builders/requirement';
import { buildUser } from '@/tests/support/builders/user';

import {
  buildTextVariants,
  buildVariants,
  FORBIDDEN_VARIANTS,
  STOCK_VARIANTS,
} from './fieldVariants';
import { CALLERS, type Documents, FIXTURE } from './fixture';
import {
  allowRequest,
  buildFieldCases,
  CREATE_TIMESTAMPS,
  denyRequest,
  type RuleCase,
  type RuleRequest,
  UPDATE_TIMESTAMP,
} from './ruleCase';
import { HIDDEN_STORE_STATES } from './stores';

const path = 'replies/requirement_store';
const NEW_REPLY = { ...FIXTURE[path], ...CREATE_TIMESTAMPS };
const LIST_BY_REQUIREMENT: RuleRequest = {
  operation: 'list',
  path,
  fields: { requirementId: 'requirement' },
};

function overrideRequirement(overrides: Partial<Requirement>): Documents {
  return { 'requirements/requirement': buildRequirement(overrides) };
}

const REFUSING_STATES: Record<string, Documents> = {
  ...HIDDEN_STORE_STATES,
  'the requirement is closed': overrideRequirement({ status: 'closed' }),
  'the requirement is expired': overrideRequirement({ status: 'expired' }),
  'expiresAt has passed and the status is still open': overrideRequirement({ expiresAt: 0 }),
  'the requirement is hidden': overrideRequirement({ moderationStatus: 'hidden' }),
  'the store has no inbox entry': { 'inboxEntries/requirement_store': null },
  'the author has blocked the store': {
    'users/shopper': buildUser({ blockedStoreIds: ['store'] }),
  },
};

function buildWriteCases(request: RuleRequest): RuleCase[] {
  return [
    ...ACTIVE_STATUSES.map((status) =>
      allowRequest(`when the requirement is ${status}`, {
        ...request,
        documents: overrideRequirement({ status }),
      }),
    ),
    ...Object.entries(REFUSING_STATES).map(([state, documents]) =>
      denyRequest(`when ${state}`, { ...request, documents }),
    ),
    ...buildFieldCases(
      { ...request, documents: { 'requirements/other': buildRequirement() } },
      buildVariants('requirementId', [], ['other']),
    ),
    ...buildFieldCases(
      request,
      ...buildTextVariants(replyDetailsSchema, { message: REPLY_MESSAGE_MAX_LENGTH }),
      ...STOCK_VARIANTS,
      buildVariants('currency', [FIXTURE['stores/store'].currency], ['USD']),
      FORBIDDEN_VARIANTS,
    ),
  ];
}

export const REPLY_CASES = [
  ...buildWriteCases({ operation: 'create', path, fields: NEW_REPLY }),
  ...buildWriteCases({ operation: 'update', path, fields: UPDATE_TIMESTAMP }),
  denyRequest('that is a second reply', { operation: 'update', path, fields: NEW_REPLY }),
  denyRequest("under the ID of another store's inbox entry", {
    operation: 'create',
    path,
    caller: CALLERS.stranger,
    fields: { ...NEW_REPLY, storeId: 'otherStore' },
  }),
  allowRequest('by requirement to its author', { ...LIST_BY_REQUIREMENT, caller: CALLERS.shopper }),
  denyRequest('by requirement to a store that it reached', LIST_BY_REQUIREMENT),
];
