import * as z from 'zod';

/** The largest price or bill total, in major units of any currency. */
export const MAX_AMOUNT = 999_999_999;

export const amountSchema = z.number().min(0).max(MAX_AMOUNT);
