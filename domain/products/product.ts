import * as z from 'zod';

import {
  currencySchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '@/domain/documents/fields';
import { INITIAL_MODERATION_STATE, moderationFields } from '@/domain/moderation/moderationState';
import { amountSchema } from '@/domain/money/amount';

import { availabilitySchema } from './availability';
import { buildSearchKeys } from './searchKeys';

export const PRODUCT_TITLE_MAX_LENGTH = 80;
export const PRODUCT_DESCRIPTION_MAX_LENGTH = 2000;
export const PRODUCT_MAX_IMAGE_COUNT = 5;

/** The fields that an owner supplies and edits. */
export const productDetailsSchema = z.object({
  title: z.string().trim().min(1).max(PRODUCT_TITLE_MAX_LENGTH),
  description: z.string().trim().max(PRODUCT_DESCRIPTION_MAX_LENGTH),
  price: amountSchema.nullable(),
  imageUrls: z.array(mediaUrlSchema).max(PRODUCT_MAX_IMAGE_COUNT),
  availability: availabilitySchema,
});
export type ProductDetails = z.infer<typeof productDetailsSchema>;

export const productSchema = productDetailsSchema.extend({
  id: idSchema,
  storeId: idSchema,
  currency: currencySchema,
  likeCount: z.number().int(),
  ...moderationFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

/** Returns a whole product document, including the index field that `productSchema` omits. */
export function buildNewProduct(
  fields: ProductDetails & Pick<Product, 'id' | 'storeId' | 'currency' | 'createdAt'>,
): Product & { searchKeys: Record<string, true> } {
  return {
    ...fields,
    searchKeys: buildSearchKeys(fields.title),
    likeCount: 0,
    ...INITIAL_MODERATION_STATE,
    updatedAt: fields.createdAt,
  };
}
