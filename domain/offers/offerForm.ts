import type * as z from 'zod';

import type { RefusalReason } from '@/domain/refusalReasons';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

import { type OfferDetails, offerDetailsSchema } from './offer';

const DEFAULT_DURATION_MS = 7 * DAY_MS;

/** An end in the past is refused unless it is `savedEndsAt`, so an expired offer stays editable. */
export function createOfferFormSchema(
  now: number,
  savedEndsAt: number | null,
): z.ZodType<OfferDetails, OfferDetails> {
  return offerDetailsSchema.superRefine(({ startsAt, endsAt }, context) => {
    const addIssue = (reason: RefusalReason): void =>
      context.addIssue({ code: 'custom', path: ['endsAt'], params: { reason } });
    if (endsAt <= startsAt) addIssue('offer_ends_before_start');
    else if (endsAt <= now && endsAt !== savedEndsAt) addIssue('offer_ends_in_past');
  });
}

/** A new offer starts in the current minute and runs for a week. */
export function getOfferFormValues(offer: OfferDetails | null, now: number): OfferDetails {
  const startsAt = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  return {
    title: offer?.title ?? '',
    details: offer?.details ?? '',
    discountText: offer?.discountText ?? '',
    startsAt: offer?.startsAt ?? startsAt,
    endsAt: offer?.endsAt ?? startsAt + DEFAULT_DURATION_MS,
    imageUrl: offer?.imageUrl ?? null,
  };
}
