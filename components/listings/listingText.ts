import type { Listing, ProductListing } from '@/domain/listings/listing';
import { getOfferPhase, type Offer } from '@/domain/offers/offer';
import { DAY_MS } from '@/domain/time/durations';
import { formatDate, formatDuration, formatMoney, joinDetails } from '@/locales/format';
import { i18n } from '@/locales/i18n';

const COUNTDOWN_LIMIT_MS = 7 * DAY_MS;

export function formatPrice({
  price,
  currency,
}: Pick<ProductListing, 'price' | 'currency'>): string {
  return price === null ? i18n.t('listings.priceOnRequest') : formatMoney(price, currency);
}

/** Formats an offer's validity as "Starts 3 Feb", "Ends in 3 h", "Until 3 Feb" or "Expired". */
export function formatValidity(offer: Pick<Offer, 'startsAt' | 'endsAt'>, now: number): string {
  const phase = getOfferPhase(offer, now);
  if (phase === 'expired') return i18n.t('listings.expired');
  if (phase === 'scheduled') {
    return i18n.t('listings.startsOn', { date: formatDate(offer.startsAt) });
  }
  const remainingMs = offer.endsAt - now;
  return remainingMs < COUNTDOWN_LIMIT_MS
    ? i18n.t('listings.endsIn', { duration: formatDuration(remainingMs) })
    : i18n.t('listings.endsOn', { date: formatDate(offer.endsAt) });
}

/** Returns a one-line title that is complete without the rest of the card. */
export function formatListingTitle(listing: Listing): string {
  if (listing.type === 'offer') return joinDetails(listing.discountText, listing.title);
  return listing.title || i18n.t(`listings.types.${listing.type}`);
}
