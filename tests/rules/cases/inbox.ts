import { buildVariants } from './fieldVariants';
import { CALLERS } from './fixture';
import { buildFieldCases, denyRequest } from './ruleCase';

export const INBOX_CASES = [
  denyRequest('to a store that it reached', { operation: 'get', path: 'requirements/requirement' }),
  denyRequest('to the author of the requirement', {
    operation: 'get',
    path: 'inboxEntries/requirement_store',
    caller: CALLERS.shopper,
  }),
  ...buildFieldCases(
    { operation: 'update', path: 'inboxEntries/requirement_store' },
    buildVariants('isDismissed', [true, false], ['yes']),
    { invalid: [{ isReplied: true }, { isActive: false }, { storeId: 'otherStore' }] },
  ),
  ...buildFieldCases(
    {
      operation: 'update',
      path: 'notifications/notification',
      documents: { 'notifications/notification': { userId: 'owner', isRead: true } },
    },
    buildVariants('isRead', [true], [false, 'yes']),
    { invalid: [{ userId: 'shopper' }] },
  ),
];
