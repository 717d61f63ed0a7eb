import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import type { Offer } from '@/domain/offers/offer';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

/** By default the offer is active for another day. */
export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  const now = Date.now();
  return {
    id: 'offer',
    storeId: 'store',
    title: 'On all croissants',
    details: 'While stocks last.',
    discountText: 'Buy 1 get 1',
    startsAt: now - HOUR_MS,
    endsAt: now + DAY_MS,
    imageUrl: null,
    likeCount: 0,
    ...INITIAL_MODERATION_STATE,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}
