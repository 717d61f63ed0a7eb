import fc from 'fast-check';

import { getListingId, LISTING_TYPES } from '@/domain/listings/listing';

import { getExclusion } from './exclusion';
import { addReportedContent, getContentId } from './report';

describe('getContentId', () => {
  it.each(LISTING_TYPES)('equals the listing ID of a %s', (targetType) => {
    expect(getContentId({ targetType, targetId: 'item' })).toBe(getListingId(targetType, 'item'));
  });
});

describe('addReportedContent', () => {
  it('holds each reported item exactly once', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('a', 'b', 'c')), (targetIds) => {
        const contentIds = targetIds.reduce<string[]>(
          (ids, targetId) => addReportedContent(ids, { targetType: 'reel', targetId }),
          [],
        );

        expect(contentIds).toEqual([...new Set(targetIds)].map((id) => `reel_${id}`));
      }),
    );
  });
});

describe('getExclusion', () => {
  it.each([
    ['storeBlocked', ['store'], ['store_store', 'product_item']],
    ['storeReported', [], ['store_store', 'product_item']],
    ['itemReported', [], ['product_item']],
    [null, ['other'], ['store_other', 'offer_item']],
  ])('returns %s for blocks %j and reports %j', (expected, blockedStoreIds, reportedContentIds) => {
    const user = { blockedStoreIds, reportedContentIds };

    expect(getExclusion(user, 'store', 'product_item')).toBe(expected);
  });
});
