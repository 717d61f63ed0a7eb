import { buildRequirement, buildRequirementDraft } from '@/tests/support/builders/requirement';

import {
  getReplyState,
  getRequirementStatus,
  matchesFormValues,
  type RequirementFormValues,
} from './requirement';

describe('getRequirementStatus', () => {
  it.each([
    ['open', 999, 'open'],
    ['open', 1000, 'expired'],
    ['answered', 1000, 'expired'],
    ['closed', 1000, 'closed'],
  ] as const)('reads %s with expiresAt 1000 at time %d as %s', (status, now, expectedStatus) => {
    const requirement = buildRequirement({ status, expiresAt: 1000 });

    expect(getRequirementStatus(requirement, now)).toBe(expectedStatus);
  });
});

describe('getReplyState', () => {
  it.each([
    ['open', ['store'], 'answered'],
    ['answered', [], 'open'],
    ['closed', ['store'], 'closed'],
    ['expired', ['store'], 'expired'],
  ] as const)('turns %s with replies from %j into %s', (status, storeIds, expectedStatus) => {
    const state = getReplyState(buildRequirement({ status, replyStoreIds: [...storeIds] }));

    expect(state).toEqual({ status: expectedStatus, replyCount: storeIds.length });
  });
});

describe('matchesFormValues', () => {
  it.each<[Partial<RequirementFormValues>, boolean]>([
    [{}, true],
    [{ text: 'Two dozen cupcakes' }, false],
    [{ category: 'fashion' }, false],
    [{ storeId: 'store' }, false],
    [{ photoUrls: ['cake.jpg'] }, false],
    [{ expiryDays: 7 }, false],
  ])('with the changes %j returns %s', (changes, expected) => {
    expect(matchesFormValues(buildRequirement(), buildRequirementDraft(changes))).toBe(expected);
  });
});
