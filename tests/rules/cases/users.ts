import { RADIUS_OPTIONS_KM } from '@/domain/geo/searchArea';
import {
  DISPLAY_NAME_MAX_LENGTH,
  LOCATION_LABEL_MAX_LENGTH,
  userSchema,
} from '@/domain/users/user';

import {
  buildCoordinateVariants,
  buildSchemaVariants,
  buildTextVariants,
  buildVariants,
} from './fieldVariants';
import { buildFieldCases } from './ruleCase';

/** One code point each, of 1, 3 and 4 bytes in UTF-8. The last takes two UTF-16 units. */
const CHARACTERS = ['a', 'क', '🍰'];
const TEXT_VALUES = [
  ...['', '🍰', 'a\nb', ' a ', ' \n', '\u00a0\u3000\ufeff', 42, ['a']],
  ...CHARACTERS.flatMap((character) => [
    character.repeat(DISPLAY_NAME_MAX_LENGTH),
    character.repeat(DISPLAY_NAME_MAX_LENGTH + 1),
  ]),
];

export const USER_CASES = buildFieldCases(
  { operation: 'update', path: 'users/owner' },
  buildSchemaVariants(userSchema, 'displayName', TEXT_VALUES),
  ...buildTextVariants(userSchema, { homeLabel: LOCATION_LABEL_MAX_LENGTH }),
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
