import {
  OFFER_DETAILS_MAX_LENGTH,
  OFFER_DISCOUNT_TEXT_MAX_LENGTH,
  OFFER_TITLE_MAX_LENGTH,
  offerDetailsSchema,
} from '@/domain/offers/offer';
import {
  PRODUCT_DESCRIPTION_MAX_LENGTH,
  PRODUCT_MAX_IMAGE_COUNT,
  PRODUCT_TITLE_MAX_LENGTH,
  productDetailsSchema,
} from '@/domain/products/product';
import { buildSearchKeys, MAX_SEARCH_KEY_COUNT } from '@/domain/products/searchKeys';

import { buildContentCases } from './content';
import {
  buildOptionalUrlVariants,
  buildTextVariants,
  buildVariants,
  STOCK_VARIANTS,
} from './fieldVariants';
import { FIXTURE } from './fixture';

const IMAGE_INDEXES = Array.from({ length: PRODUCT_MAX_IMAGE_COUNT }, (_, index) => index);

/** The longest title, in words of distinct letters that take two UTF-16 units each. */
const SUPPLEMENTARY_TITLE = Array.from({ length: PRODUCT_TITLE_MAX_LENGTH }, (_, index) =>
  index % 17 === 16 ? ' ' : String.fromCodePoint(0x1e922 + (index % 31)),
).join('');

function buildUrls(urlCount: number): string[] {
  return Array.from({ length: urlCount }, () => 'a.jpg');
}

function buildKeys(keyCount: number): Record<string, true> {
  return Object.fromEntries(Array.from({ length: keyCount }, (_, index) => [`key${index}`, true]));
}

export const PRODUCT_CASES = buildContentCases('products/product', FIXTURE['products/product'], [
  ...buildTextVariants(productDetailsSchema, {
    title: PRODUCT_TITLE_MAX_LENGTH,
    description: PRODUCT_DESCRIPTION_MAX_LENGTH,
  }),
  ...STOCK_VARIANTS,
  buildVariants('currency', ['USD'], ['rupees']),
  buildVariants(
    'imageUrls',
    IMAGE_INDEXES.map((index) => buildUrls(index + 1)),
    [
      buildUrls(PRODUCT_MAX_IMAGE_COUNT + 1),
      ...IMAGE_INDEXES.map((index) => [...buildUrls(index), 42]),
      'a.jpg',
      {},
    ],
  ),
  buildVariants(
    'searchKeys',
    [buildKeys(MAX_SEARCH_KEY_COUNT), buildSearchKeys(SUPPLEMENTARY_TITLE)],
    [
      buildKeys(MAX_SEARCH_KEY_COUNT + 1),
      Object.fromEntries([...'abcde'].map((letter) => [letter.repeat(1000), true])),
      { tea: 'text' },
    ],
  ),
]);

export const OFFER_CASES = buildContentCases('offers/offer', FIXTURE['offers/offer'], [
  ...buildTextVariants(offerDetailsSchema, {
    title: OFFER_TITLE_MAX_LENGTH,
    details: OFFER_DETAILS_MAX_LENGTH,
    discountText: OFFER_DISCOUNT_TEXT_MAX_LENGTH,
  }),
  buildOptionalUrlVariants('imageUrl'),
  {
    valid: [{ startsAt: new Date(0), endsAt: new Date(1) }],
    invalid: [
      { startsAt: new Date(0), endsAt: new Date(0) },
      { startsAt: '2030-01-01', endsAt: '2030-01-02' },
    ],
  },
]);
