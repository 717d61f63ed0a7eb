import * as z from 'zod';

import { idSchema } from '@/domain/documents/fields';
import { billCodeSchema } from '@/domain/users/billCode';

import { billAmountSchema, billItemsSchema, billSchema, taxPercentSchema } from './bill';

const billReferenceSchema = z.strictObject({ billId: idSchema });

export const findShopperEndpoint = {
  name: 'findShopper',
  input: z.strictObject({ code: billCodeSchema }),
  output: z.object({ firstName: z.string() }),
};

export const createBillEndpoint = {
  name: 'createBill',
  input: z.strictObject({
    idempotencyKey: idSchema,
    code: billCodeSchema,
    items: billItemsSchema,
    tax: billAmountSchema,
    /** The rate that `tax` was calculated from, for the receipt. */
    taxPercent: taxPercentSchema.nullable().default(null),
    /** The total that the owner saw, which must equal the calculated one. */
    total: billAmountSchema,
  }),
  output: billSchema,
};
export type BillRequest = z.output<typeof createBillEndpoint.input>;

export const voidBillEndpoint = {
  name: 'voidBill',
  input: billReferenceSchema,
  output: billSchema,
};

export const rejectBillEndpoint = {
  name: 'rejectBill',
  input: billReferenceSchema,
  output: z.null(),
};

export const replaceBillCodeEndpoint = {
  name: 'replaceBillCode',
  input: z.strictObject({}),
  output: z.object({ billCode: billCodeSchema }),
};
