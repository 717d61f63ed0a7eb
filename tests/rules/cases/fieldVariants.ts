import type * as z from 'zod';

import { URL_MAX_LENGTH } from '@/domain/documents/fields';
import { MAX_AMOUNT } from '@/domain/money/amount';
import { AVAILABILITIES } from '@/domain/products/availability';

import type { FieldVariants } from './ruleCase';

/** One code point each: of 1, 3 and 4 bytes in UTF-8, and the last of two UTF-16 units. */
const CHARACTERS = ['a', 'क', '🍰'];
const SHORT_VALUES = ['', 'a', 'ab', '🍰', 'a\nb', ' a ', ' \n', '\u00a0\u3000\ufeff', 42, ['a']];

export function buildVariants(
  fieldName: string,
  validValues: readonly unknown[],
  invalidValues: readonly unknown[],
): FieldVariants {
  return {
    valid: validValues.map((value) => ({ [fieldName]: value })),
    invalid: invalidValues.map((value) => ({ [fieldName]: value })),
  };
}

/** Text at and past each maximum length, and short values on which `schema` decides. */
export function buildTextVariants(
  schema: z.ZodObject<Record<string, z.ZodType>>,
  maxLengths: Record<string, number>,
): FieldVariants[] {
  return Object.entries(maxLengths).map(([fieldName, maxLength]) => {
    const values = [
      ...SHORT_VALUES,
      ...CHARACTERS.flatMap((text) => [text.repeat(maxLength), text.repeat(maxLength + 1)]),
    ];
    const isValid = (value: unknown): boolean => schema.shape[fieldName]!.safeParse(value).success;
    return buildVariants(
      fieldName,
      values.filter(isValid),
      values.filter((value) => !isValid(value)),
    );
  });
}

export function buildOptionalUrlVariants(fieldName: string): FieldVariants {
  const longestUrl = 'a'.repeat(URL_MAX_LENGTH);
  return buildVariants(fieldName, [null, longestUrl], ['', `${longestUrl}a`, 42]);
}

export function buildCoordinateVariants(fieldName: string, maxDegrees: number): FieldVariants {
  const excess = maxDegrees + 0.01;
  return buildVariants(fieldName, [-maxDegrees, maxDegrees], [-excess, excess, '12', NaN]);
}

export const STOCK_VARIANTS = [
  buildVariants('price', [null, 0, MAX_AMOUNT], [-0.01, MAX_AMOUNT + 1, '5', NaN]),
  buildVariants('availability', AVAILABILITIES, ['soon']),
];

/** What no client chooses, in any document that a store's owner creates and edits. */
export const FORBIDDEN_VARIANTS: FieldVariants = {
  invalid: [
    { storeId: 'otherStore' },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
    { likeCount: 5 },
    { moderationStatus: 'hidden' },
    { moderationReason: 'spam' },
    { isFeatured: true },
  ],
};
