import { buildReel } from '@/tests/support/builders/reel';

import { type CallerName, CALLERS, FIXTURE } from './fixture';
import {
  buildCase,
  CREATE_TIMESTAMPS,
  type RuleCase,
  type RuleRequest,
  UPDATE_TIMESTAMP,
} from './ruleCase';

type Action = RuleRequest['operation'] | 'listAll';

interface AccessRow {
  id: string;
  document: object;
  /** The filters of `list`. `listAll` has none. */
  filters: object;
  /** What `create` and `update` write. Both default to `document`. */
  newDocument?: object;
  changes?: object;
  /** Every caller and action that is not named here is denied. */
  allowed: Partial<Record<Action, CallerName[]>>;
}

const OWNER: CallerName[] = ['owner'];
/** A rule that checks only the user ID also admits the token that outlives the profile. */
const OWNER_TOKEN: CallerName[] = ['owner', 'deletingOwner', 'deletedOwner'];
const SIGNED_IN: CallerName[] = [...OWNER_TOKEN, 'stranger', 'shopper', 'moderator'];
const MODERATOR: CallerName[] = ['moderator'];
/** They try an action that nobody is allowed. Every other caller has fewer rights than one of them. */
const PRIVILEGED: CallerName[] = ['owner', 'shopper', 'moderator'];
const ALL_CALLERS = Object.keys(CALLERS) as CallerName[];

const BY_USER = { userId: 'owner' };
const BY_STORE = { storeId: 'store' };

const USER_ROW: AccessRow = {
  id: 'owner',
  document: BY_USER,
  filters: BY_USER,
  allowed: { get: OWNER_TOKEN, list: OWNER_TOKEN },
};
const STORE_ROW: AccessRow = {
  id: 'store',
  document: BY_STORE,
  filters: BY_STORE,
  allowed: { get: OWNER, list: OWNER },
};
const SERVER_ROW: AccessRow = { ...USER_ROW, document: { ...BY_USER, ...BY_STORE }, allowed: {} };

function buildCatalogueRow(document: { id: string }): AccessRow {
  return {
    id: document.id,
    document,
    filters: BY_STORE,
    newDocument: { ...document, ...CREATE_TIMESTAMPS },
    changes: { title: 'Renamed', ...UPDATE_TIMESTAMP },
    allowed: { get: SIGNED_IN, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  };
}

export const ACCESS_TABLE: Record<string, AccessRow> = {
  users: {
    id: 'owner',
    document: FIXTURE['users/owner'],
    filters: BY_STORE,
    changes: { displayName: 'Renamed' },
    allowed: { get: OWNER_TOKEN, update: OWNER },
  },
  stores: {
    id: 'store',
    document: FIXTURE['stores/store'],
    filters: { status: 'active', moderationStatus: 'visible' },
    changes: { name: 'Renamed' },
    allowed: { get: SIGNED_IN, list: SIGNED_IN, update: OWNER },
  },
  products: buildCatalogueRow(FIXTURE['products/product']),
  offers: buildCatalogueRow(FIXTURE['offers/offer']),
  reels: {
    id: 'reel',
    document: FIXTURE['reels/reel'],
    filters: BY_STORE,
    newDocument: { ...buildReel({ status: 'processing', videoUrl: null }), ...CREATE_TIMESTAMPS },
    changes: { status: 'removed', videoUrl: null, ...UPDATE_TIMESTAMP },
    allowed: { get: SIGNED_IN, list: OWNER, create: OWNER, update: OWNER },
  },
  listings: { ...STORE_ROW, allowed: { get: SIGNED_IN, list: SIGNED_IN, listAll: SIGNED_IN } },
  follows: USER_ROW,
  reactions: USER_ROW,
  requirements: USER_ROW,
  inboxEntries: {
    ...STORE_ROW,
    changes: { isDismissed: true },
    allowed: { get: OWNER, list: OWNER, update: OWNER },
  },
  replies: {
    id: 'requirement_store',
    document: FIXTURE['replies/requirement_store'],
    filters: BY_STORE,
    newDocument: { ...FIXTURE['replies/requirement_store'], ...CREATE_TIMESTAMPS },
    changes: { message: 'Two left', ...UPDATE_TIMESTAMP },
    allowed: { get: ['owner', 'shopper'], list: OWNER, create: OWNER, update: OWNER },
  },
  notifications: {
    ...USER_ROW,
    changes: { isRead: true },
    allowed: { get: OWNER_TOKEN, list: OWNER_TOKEN, update: OWNER },
  },
  bills: {
    id: 'bill',
    document: FIXTURE['bills/bill'],
    filters: BY_STORE,
    allowed: { get: ['owner', 'shopper'], list: OWNER },
  },
  spendingSummaries: USER_ROW,
  salesSummaries: STORE_ROW,
  insights: USER_ROW,
  reports: {
    ...USER_ROW,
    document: { ...BY_USER, storeId: 'otherStore' },
    allowed: {
      get: [...OWNER_TOKEN, 'moderator'],
      list: [...OWNER_TOKEN, 'moderator'],
      listAll: MODERATOR,
    },
  },
  moderationCases: {
    ...STORE_ROW,
    allowed: { get: MODERATOR, list: MODERATOR, listAll: MODERATOR },
  },
  accountDeletions: SERVER_ROW,
  billCodes: SERVER_ROW,
  billCounters: SERVER_ROW,
  mediaFiles: SERVER_ROW,
  rateLimits: SERVER_ROW,
  requirementQuotas: SERVER_ROW,
  searchInterpretations: SERVER_ROW,
};

function buildRowCases(collectionName: string, row: AccessRow): RuleCase[] {
  const { id, document, filters, newDocument = document, changes = document, allowed } = row;
  const path = `${collectionName}/${id}`;
  const target = { path, documents: { [path]: document } };
  const requests: [Action, RuleRequest][] = [
    ['get', { ...target, operation: 'get' }],
    ['list', { ...target, operation: 'list', fields: filters }],
    ['listAll', { ...target, operation: 'list' }],
    ['create', { ...target, operation: 'create', fields: newDocument }],
    ['update', { ...target, operation: 'update', fields: changes }],
    ['delete', { ...target, operation: 'delete' }],
  ];
  return requests.flatMap(([action, request]) =>
    (allowed[action] ? ALL_CALLERS : PRIVILEGED).map((callerName) =>
      buildCase(
        allowed[action]?.includes(callerName) ?? false,
        `${action === 'listAll' ? 'without filters ' : ''}to ${callerName}`,
        { ...request, caller: CALLERS[callerName] },
      ),
    ),
  );
}

export const ACCESS_CASES = Object.entries(ACCESS_TABLE).flatMap(([collectionName, row]) =>
  buildRowCases(collectionName, row),
);
