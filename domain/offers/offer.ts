import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { INITIAL_MODERATION_STATE, moderationFields } from '@/domain/moderation/moderationState';

export const OFFER_TITLE_MAX_LENGTH = 80;
export const OFFER_DETAILS_MAX_LENGTH = 500;
export const OFFER_DISCOUNT_TEXT_MAX_LENGTH = 24;

/** The fields that an owner supplies and edits. */
export const offerDetailsSchema = z.object({
  title: z.string().trim().min(1).max(OFFER_TITLE_MAX_LENGTH),
  details: z.string().trim().max(OFFER_DETAILS_MAX_LENGTH),
  discountText: z.string().trim().min(1).max(OFFER_DISCOUNT_TEXT_MAX_LENGTH),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  imageUrl: mediaUrlSchema.nullable(),
});
export type OfferDetails = z.infer<typeof offerDetailsSchema>;

export const offerSchema = offerDetailsSchema.extend({
  id: idSchema,
  storeId: idSchema,
  likeCount: z.number().int(),
  ...moderationFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export function buildNewOffer(
  fields: OfferDetails & Pick<Offer, 'id' | 'storeId' | 'createdAt'>,
): Offer {
  return { ...fields, likeCount: 0, ...INITIAL_MODERATION_STATE, updatedAt: fields.createdAt };
}

export type OfferPhase = 'scheduled' | 'active' | 'expired';

/** An offer is active, and so visible to shoppers, while `startsAt` ≤ `now` < `endsAt`. */
export function getOfferPhase(offer: Pick<Offer, 'startsAt' | 'endsAt'>, now: number): OfferPhase {
  if (now >= offer.endsAt) return 'expired';
  return now < offer.startsAt ? 'scheduled' : 'active';
}
