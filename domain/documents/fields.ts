import * as z from 'zod';

const ID_MAX_LENGTH = 128;
export const URL_MAX_LENGTH = 500;

/** A document ID. The pattern excludes `/` and Firestore's reserved `__name__` form. */
export const idSchema = z
  .string()
  .max(ID_MAX_LENGTH)
  .regex(/^[A-Za-z0-9][\w-]*$/);

/** Epoch milliseconds. A field of this type has a name that ends in `At`. */
export const timestampSchema = z.number().int();

export const mediaUrlSchema = z.string().min(1).max(URL_MAX_LENGTH);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
