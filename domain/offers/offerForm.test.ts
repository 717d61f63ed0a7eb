import { HOUR_MS } from '@/domain/time/durations';

import { createOfferFormSchema, getOfferFormValues } from './offerForm';

const NOW = Date.UTC(2026, 0, 15, 12);
const VALUES = { ...getOfferFormValues(null, NOW), title: 'All cakes', discountText: '20% off' };
const PAST_TIMES = { startsAt: NOW - 2 * HOUR_MS, endsAt: NOW - HOUR_MS };

describe('the offer form', () => {
  it('refuses an end that is not after the start', () => {
    const result = createOfferFormSchema(NOW, null).safeParse({ ...VALUES, endsAt: NOW });

    expect(result.error?.issues).toMatchObject([{ params: { reason: 'offer_ends_before_start' } }]);
  });

  it('refuses a new end in the past', () => {
    const result = createOfferFormSchema(NOW, null).safeParse({ ...VALUES, ...PAST_TIMES });

    expect(result.error?.issues).toMatchObject([{ params: { reason: 'offer_ends_in_past' } }]);
  });

  it('accepts the unchanged end of an expired offer', () => {
    const schema = createOfferFormSchema(NOW, PAST_TIMES.endsAt);

    expect(schema.safeParse({ ...VALUES, ...PAST_TIMES }).success).toBe(true);
  });
});
