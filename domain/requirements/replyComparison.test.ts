import fc from 'fast-check';

import { AVAILABILITIES } from '@/domain/products/availability';
import { buildReply } from '@/tests/support/builders/requirement';

import type { Reply } from './reply';
import { rankReplies, REPLY_ORDERS } from './replyComparison';

function buildLocatedReply(id: string, distanceKm: number, overrides: Partial<Reply> = {}) {
  return { ...buildReply({ id, ...overrides }), distanceKm };
}

const REPLIES = [
  buildLocatedReply('unpriced', 2, { price: null, createdAt: 1 }),
  buildLocatedReply('outOfStock', 0.1, { price: 100, availability: 'out', createdAt: 4 }),
  buildLocatedReply('near', 1, { price: 900, createdAt: 2 }),
  buildLocatedReply('cheap', 3, { price: 500, createdAt: 3 }),
];

it.each([
  ['price', ['cheap', 'near', 'unpriced', 'outOfStock']],
  ['distance', ['near', 'unpriced', 'cheap', 'outOfStock']],
  ['newest', ['outOfStock', 'cheap', 'near', 'unpriced']],
] as const)('sorts by %s', (order, expectedIds) => {
  expect(rankReplies(REPLIES, order).map(({ id }) => id)).toEqual(expectedIds);
});

it('marks the lowest price and the nearest among the available replies', () => {
  const replies = rankReplies(REPLIES, 'newest');

  expect(replies.filter(({ isLowestPrice }) => isLowestPrice)).toMatchObject([{ id: 'cheap' }]);
  expect(replies.filter(({ isNearest }) => isNearest)).toMatchObject([{ id: 'near' }]);
});

it('marks no reply of a partial list', () => {
  const replies = rankReplies(REPLIES, 'price', { isPartial: true });

  expect(replies.filter(({ isLowestPrice, isNearest }) => isLowestPrice || isNearest)).toEqual([]);
});

it('does not mark a lone reply', () => {
  const replies = rankReplies([buildLocatedReply('only', 1)], 'price');

  expect(replies).toMatchObject([{ isLowestPrice: false, isNearest: false }]);
});

it('does not compare prices in different currencies', () => {
  const replies = [
    buildLocatedReply('rupees', 1, { price: 800, currency: 'INR' }),
    buildLocatedReply('dollars', 2, { price: 20, currency: 'USD' }),
  ];

  expect(rankReplies(replies, 'price').some(({ isLowestPrice }) => isLowestPrice)).toBe(false);
});

it('gives the same result whatever the order of arrival', () => {
  const fieldsArbitrary = fc.record({
    price: fc.option(fc.nat(5)),
    currency: fc.constantFrom('INR', 'USD'),
    availability: fc.constantFrom(...AVAILABILITIES),
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), fc.constantFrom(...REPLY_ORDERS), (rows, order) => {
      const replies = rows.map((fields, index) =>
        buildLocatedReply(`reply${index}`, index, { ...fields, createdAt: index }),
      );

      expect(rankReplies([...replies].reverse(), order)).toEqual(rankReplies(replies, order));
    }),
  );
});
