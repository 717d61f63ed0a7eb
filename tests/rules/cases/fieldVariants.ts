import type * as z from 'zod';

import { URL_MAX_LENGTH } from '@/domain/documents/fields';
import { MAX_AMOUNT } from '@/domain/money/amount';
import { AVAILABILITIES } from '@/domain/products/availability';

import type { FieldVariants } from './ruleCase';

type ObjectSchema = z.ZodObject<Record<string, z.ZodType>>;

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

/** Sorts `values` into valid and invalid by what `schema` decides for `fieldName`. */
export function buildSchemaVariants(
  schema: ObjectSchema,
  fieldName: string,
  values: unknown[],
): FieldVariants {
  const isValid = (value: unknown): boolean => schema.shape[fieldName]!.safeParse(value).success;
  return buildVariants(
    fieldName,
    values.filter(isValid),
    values.filter((value) => !isValid(value)),
  );
}

/** Text at and past the limits of each field. `USER_CASES` covers the rest of the shared `isText`. */
export function buildTextVariants(
  schema: ObjectSchema,
  maxLengths: Record<string, number>,
): FieldVariants[] {
  return Object.entries(maxLengths).map(([fieldName, maxLength]) =>
    buildSchemaVariants(schema, fieldName, [
      '🍰'.repeat(maxLength),
      'a'.repeat(maxLength + 1),
      ' ',
      'a',
      'ab',
      42,
    ]),
  );
}

/** The first valid and first invalid variant, for a second operation that shares a validator. */
export function sampleVariants({ valid, invalid }: FieldVariants): FieldVariants {
  return { valid: valid?.slice(0, 1), invalid: invalid?.slice(0, 1) };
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
