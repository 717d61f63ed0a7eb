import { FORBIDDEN_VARIANTS, sampleVariants } from './fieldVariants';
import { CALLERS, type Documents, FIXTURE } from './fixture';
import {
  allowRequest,
  buildFieldCases,
  CREATE_TIMESTAMPS,
  denyRequest,
  type FieldVariants,
  type RuleCase,
  type RuleRequest,
  UPDATE_TIMESTAMP,
} from './ruleCase';
import { HIDDEN_STORE_STATES } from './stores';

type ContentPath = 'products/product' | 'offers/offer' | 'reels/reel';

function buildVisibilityCases(path: ContentPath): RuleCase[] {
  const states: Record<string, Documents> = {
    ...HIDDEN_STORE_STATES,
    'a moderator has hidden it': { [path]: { ...FIXTURE[path], moderationStatus: 'hidden' } },
  };
  return Object.entries(states).flatMap(([state, documents]) => {
    const request: RuleRequest = { operation: 'get', path, documents };
    return [
      allowRequest(`to the owner when ${state}`, request),
      denyRequest(`to a shopper when ${state}`, { ...request, caller: CALLERS.shopper }),
    ];
  });
}

/** Returns the cases that products, offers and reels share. An owner may write `draft`. */
export function buildContentCases(
  path: ContentPath,
  draft: object,
  variants: FieldVariants[],
): RuleCase[] {
  const create: RuleRequest = {
    operation: 'create',
    path,
    fields: { ...draft, ...CREATE_TIMESTAMPS },
  };
  const update: RuleRequest = {
    operation: 'update',
    path,
    fields: UPDATE_TIMESTAMP,
    documents: { [path]: draft },
  };
  return [
    ...buildVisibilityCases(path),
    ...buildFieldCases(create, FORBIDDEN_VARIANTS, ...variants.map(sampleVariants)),
    ...buildFieldCases(update, FORBIDDEN_VARIANTS, ...variants),
    denyRequest('with an underscore in the ID', { ...create, path: `${path}_2` }),
    denyRequest('that moves it into the store of the caller', {
      ...update,
      caller: CALLERS.stranger,
      fields: { ...UPDATE_TIMESTAMP, storeId: 'otherStore' },
    }),
    denyRequest('that reverts the decision of a moderator', {
      ...update,
      documents: { [path]: { ...draft, moderationStatus: 'hidden' } },
      fields: { ...UPDATE_TIMESTAMP, moderationStatus: 'visible' },
    }),
  ];
}
