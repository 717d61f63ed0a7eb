import { RADIUS_OPTIONS_KM } from '@/domain/geo/searchArea';
import {
  DISPLAY_NAME_MAX_LENGTH,
  LOCATION_LABEL_MAX_LENGTH,
  userSchema,
} from '@/domain/users/user';

import { buildCoordinateVariants, buildTextVariants, buildVariants } from './fieldVariants';
import { buildFieldCases } from './ruleCase';

export const USER_CASES = buildFieldCases(
  { operation: 'update', path: 'users/owner' },
  ...buildTextVariants(userSchema, {
    displayName: DISPLAY_NAME_MAX_LENGTH,
    homeLabel: LOCATION_LABEL_MAX_LENGTH,
  }),
  buildCoordinateVariants('homeLat', 90),
  buildCoordinateVariants('homeLng', 180),
  buildVariants('locationMode', [null, 'device', 'manual'], ['satellite']),
  buildVariants('radiusKm', RADIUS_OPTIONS_KM, [7]),
  {
    invalid: [
      { billCode: 'AAAAAA' },
      { storeId: 'otherStore' },
      { followedStoreIds: ['store'] },
      { blockedStoreIds: ['store'] },
      { reportedContentIds: ['store_store'] },
      { isDeleting: true },
      { createdAt: new Date(0) },
      { nickname: 'Ash' },
    ],
  },
);
