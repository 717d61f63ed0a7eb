import * as z from 'zod';

import {
  currencySchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '@/domain/documents/fields';
import { coordinatesSchema, getGeohash } from '@/domain/geo/coordinates';
import { INITIAL_MODERATION_STATE, moderationFields } from '@/domain/moderation/moderationState';

import { categorySchema } from './category';

const STORE_NAME_MIN_LENGTH = 2;
export const STORE_NAME_MAX_LENGTH = 60;
export const STORE_DESCRIPTION_MAX_LENGTH = 500;
export const STORE_ADDRESS_MAX_LENGTH = 200;
export const STORE_HOURS_MAX_LENGTH = 300;
export const TIME_ZONE_MAX_LENGTH = 64;

/** The fields that an owner supplies and edits. */
export const storeDetailsSchema = z.object({
  name: z.string().trim().min(STORE_NAME_MIN_LENGTH).max(STORE_NAME_MAX_LENGTH),
  category: categorySchema,
  description: z.string().trim().max(STORE_DESCRIPTION_MAX_LENGTH),
  address: z.string().trim().max(STORE_ADDRESS_MAX_LENGTH),
  ...coordinatesSchema.shape,
  phone: z
    .string()
    .regex(/^\+[1-9]\d{6,14}$/)
    .nullable(),
  hours: z.string().max(STORE_HOURS_MAX_LENGTH),
  currency: currencySchema,
  timeZone: z.string().min(1).max(TIME_ZONE_MAX_LENGTH),
  coverUrl: mediaUrlSchema.nullable(),
});
export type StoreDetails = z.infer<typeof storeDetailsSchema>;

export const storeSchema = storeDetailsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  geohash: z.string(),
  followerCount: z.number().int(),
  status: z.enum(['active', 'hidden']),
  ...moderationFields,
  createdAt: timestampSchema,
});
export type Store = z.infer<typeof storeSchema>;

/** The fields that an owner's update may change. */
export type StoreChanges = Partial<StoreDetails & Pick<Store, 'geohash' | 'status'>>;

export function buildNewStore(
  fields: StoreDetails & Pick<Store, 'id' | 'ownerId' | 'createdAt'>,
): Store {
  return {
    ...fields,
    geohash: getGeohash(fields),
    followerCount: 0,
    status: 'active',
    ...INITIAL_MODERATION_STATE,
  };
}

/** A store is visible unless its owner or a moderator has hidden it. */
export function isStoreVisible(store: Store): boolean {
  return store.status === 'active' && store.moderationStatus === 'visible';
}
