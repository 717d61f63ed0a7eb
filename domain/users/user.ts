import * as z from 'zod';

import { idSchema, timestampSchema } from '@/domain/documents/fields';
import { coordinatesSchema } from '@/domain/geo/coordinates';
import { DEFAULT_RADIUS_KM, radiusKmSchema } from '@/domain/geo/searchArea';

import { billCodeSchema } from './billCode';

export const DISPLAY_NAME_MAX_LENGTH = 50;
export const LOCATION_LABEL_MAX_LENGTH = 100;

export const displayNameFormSchema = z.object({
  displayName: z.string().trim().min(1).max(DISPLAY_NAME_MAX_LENGTH),
});

/** The fields that a user edits. The home fields hold a manual location, never the device's. */
const userSettingsSchema = displayNameFormSchema.extend({
  /** `null` until the location prompt is answered. */
  locationMode: z.enum(['device', 'manual']).nullable(),
  homeLat: coordinatesSchema.shape.lat.nullable(),
  homeLng: coordinatesSchema.shape.lng.nullable(),
  homeLabel: z.string().max(LOCATION_LABEL_MAX_LENGTH).nullable(),
  radiusKm: radiusKmSchema,
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  id: idSchema,
  billCode: billCodeSchema,
  storeId: idSchema.nullable(),
  followedStoreIds: z.array(idSchema),
  blockedStoreIds: z.array(idSchema),
  /** `type_id` of each item that the user has reported; for public content, its listing ID. */
  reportedContentIds: z.array(z.string()),
  /** Set when account deletion starts; from then on the user can write nothing. */
  isDeleting: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export function buildNewUser(
  fields: Pick<User, 'id' | 'displayName' | 'billCode' | 'createdAt'>,
): User {
  return {
    ...fields,
    locationMode: null,
    homeLat: null,
    homeLng: null,
    homeLabel: null,
    radiusKm: DEFAULT_RADIUS_KM,
    storeId: null,
    followedStoreIds: [],
    blockedStoreIds: [],
    reportedContentIds: [],
    isDeleting: false,
  };
}
