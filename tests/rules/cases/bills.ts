import { buildBill } from '@/tests/support/builders/bill';

import { CALLERS } from './fixture';
import { allowRequest, denyRequest, type RuleRequest } from './ruleCase';

const path = 'bills/bill';
const GET_WITHOUT_STORE: RuleRequest = {
  operation: 'get',
  path,
  documents: { [path]: buildBill({ storeId: null }) },
};
const GET_WITHOUT_SHOPPER: RuleRequest = {
  operation: 'get',
  path,
  documents: { [path]: buildBill({ userId: null, status: 'rejected' }) },
};
const LIST_BY_SHOPPER: RuleRequest = { operation: 'list', path, fields: { userId: 'shopper' } };
const caller = CALLERS.shopper;

export const BILL_CASES = [
  allowRequest('by shopper to that shopper', { ...LIST_BY_SHOPPER, caller }),
  denyRequest('by shopper to a store that has billed them', LIST_BY_SHOPPER),
  allowRequest('to the shopper once the store is deleted', { ...GET_WITHOUT_STORE, caller }),
  allowRequest('to the owner once the shopper has rejected it', GET_WITHOUT_SHOPPER),
  denyRequest('to the shopper who has rejected it', { ...GET_WITHOUT_SHOPPER, caller }),
  denyRequest('to a signed-out caller when userId is null', {
    ...GET_WITHOUT_SHOPPER,
    caller: CALLERS.signedOut,
  }),
  denyRequest('by a null storeId to a user without a store', {
    operation: 'list',
    path,
    fields: { storeId: null },
    caller,
  }),
];
