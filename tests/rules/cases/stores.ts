import { getGeohash } from '@/domain/geo/coordinates';
import { CATEGORIES } from '@/domain/stores/category';
import {
  STORE_ADDRESS_MAX_LENGTH,
  STORE_DESCRIPTION_MAX_LENGTH,
  STORE_HOURS_MAX_LENGTH,
  STORE_NAME_MAX_LENGTH,
  storeDetailsSchema,
  TIME_ZONE_MAX_LENGTH,
} from '@/domain/stores/store';
import { buildStore } from '@/tests/support/builders/store';

import {
  buildCoordinateVariants,
  buildOptionalUrlVariants,
  buildTextVariants,
  buildVariants,
} from './fieldVariants';
import { CALLERS, type Documents } from './fixture';
import { allowRequest, buildFieldCases, denyRequest } from './ruleCase';

const path = 'stores/store';
const LONGEST_TIME_ZONE = 'a'.repeat(TIME_ZONE_MAX_LENGTH);

export const HIDDEN_STORE_STATES: Record<string, Documents> = {
  'the owner has hidden the store': { [path]: buildStore({ status: 'hidden' }) },
  'a moderator has hidden the store': { [path]: buildStore({ moderationStatus: 'hidden' }) },
};

export const STORE_CASES = [
  ...Object.entries(HIDDEN_STORE_STATES).flatMap(([state, documents]) => [
    allowRequest(`to the owner when ${state}`, { operation: 'get', path, documents }),
    denyRequest(`to a shopper when ${state}`, {
      operation: 'get',
      path,
      documents,
      caller: CALLERS.shopper,
    }),
  ]),
  ...buildFieldCases(
    { operation: 'list', path },
    { invalid: [{ status: 'active' }, { moderationStatus: 'visible' }] },
  ),
  ...buildFieldCases(
    { operation: 'update', path },
    ...buildTextVariants(storeDetailsSchema, {
      name: STORE_NAME_MAX_LENGTH,
      description: STORE_DESCRIPTION_MAX_LENGTH,
      address: STORE_ADDRESS_MAX_LENGTH,
      hours: STORE_HOURS_MAX_LENGTH,
    }),
    buildCoordinateVariants('lat', 90),
    buildCoordinateVariants('lng', 180),
    buildOptionalUrlVariants('coverUrl'),
    buildVariants('category', CATEGORIES, ['toys']),
    buildVariants('geohash', [getGeohash({ lat: -90, lng: 180 })], ['nowhere']),
    buildVariants('phone', [null, '+919876543210'], ['98765 43210']),
    buildVariants('currency', ['USD'], ['rupees']),
    buildVariants('timeZone', [LONGEST_TIME_ZONE], ['', `${LONGEST_TIME_ZONE}a`]),
    buildVariants('status', ['active', 'hidden'], ['featured']),
    {
      invalid: [
        { ownerId: 'shopper' },
        { followerCount: 1000 },
        { moderationStatus: 'hidden' },
        { moderationReason: 'other' },
        { createdAt: new Date(0) },
        { isVerified: true },
      ],
    },
  ),
];
