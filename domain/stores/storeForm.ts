import * as z from 'zod';

import { coordinatesSchema, getGeohash } from '@/domain/geo/coordinates';
import { parseWeeklyHours } from '@/domain/hours/weeklyHours';

import { findPeriodsError } from './dayHours';
import { formatPhone, parsePhone } from './phone';
import { type Store, type StoreChanges, type StoreDetails, storeDetailsSchema } from './store';

const hoursSchema = storeDetailsSchema.shape.hours.trim().superRefine((hours, context) => {
  const reason = parseWeeklyHours(hours)?.map(findPeriodsError).find(Boolean);
  if (reason) context.addIssue({ code: 'custom', params: { reason } });
});

export const storeFormSchema = storeDetailsSchema
  .omit({ lat: true, lng: true, phone: true })
  .extend({
    position: coordinatesSchema,
    phone: z.string().trim(),
    /** The country of `position`, which a national phone number is read in. */
    countryCode: z.string(),
    hours: hoursSchema,
    isVisible: z.boolean(),
  })
  .refine(({ phone, countryCode }) => phone === '' || parsePhone(phone, countryCode) !== null, {
    path: ['phone'],
    params: { reason: 'phone_invalid' },
    // By default the check would wait until every other field is valid.
    when: () => true,
  });
export type StoreFormValues = z.infer<typeof storeFormSchema>;

export function convertToFormValues(store: Store, countryCode: string): StoreFormValues {
  const { lat, lng, phone, ...details } = storeDetailsSchema.parse(store);
  return {
    ...details,
    position: { lat, lng },
    phone: phone === null ? '' : formatPhone(phone),
    countryCode,
    isVisible: store.status === 'active',
  };
}

export function convertToStoreDetails(values: StoreFormValues): StoreDetails {
  const phone = parsePhone(values.phone, values.countryCode);
  return storeDetailsSchema.parse({ ...values, ...values.position, phone });
}

/** Returns only what differs from `store`, so that a save keeps another device's edits. */
export function getStoreChanges(store: Store, values: StoreFormValues): StoreChanges {
  const { lat, lng, ...details } = convertToStoreDetails(values);
  const fields = { ...details, status: values.isVisible ? 'active' : 'hidden' };
  const changes: StoreChanges = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => store[name as keyof Store] !== value),
  );
  const hasMoved = lat !== store.lat || lng !== store.lng;
  return hasMoved ? { ...changes, lat, lng, geohash: getGeohash({ lat, lng }) } : changes;
}
