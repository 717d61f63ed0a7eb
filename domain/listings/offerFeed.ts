import { getOfferPhase, type Offer } from '@/domain/offers/offer';
import { HOUR_MS } from '@/domain/time/durations';

export const NEARBY_OFFER_PAGE_SIZE = 10;

/** Feeds load offers this long before they start, so that they appear on time without a read. */
export const OFFER_LOOKAHEAD_MS = HOUR_MS;

type OfferPeriod = Pick<Offer, 'startsAt' | 'endsAt'>;

export function isOfferActive(offer: OfferPeriod, now: number): boolean {
  return getOfferPhase(offer, now) === 'active';
}

/** Returns whether the offer is active at any time from `now` to the end of the lookahead. */
export function isOfferImminentOrActive(offer: OfferPeriod, now: number): boolean {
  return offer.startsAt <= now + OFFER_LOOKAHEAD_MS && now < offer.endsAt;
}
