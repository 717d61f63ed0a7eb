import * as z from 'zod';

import { parsePhone } from './phone';
import { CURRENCIES, isValidTimeZone } from './region';
import { storeDetailsSchema, storeSchema } from './store';

const { phone, currency, timeZone } = storeDetailsSchema.shape;

export const createStoreEndpoint = {
  name: 'createStore',
  input: z.strictObject({
    ...storeDetailsSchema.shape,
    phone: phone.refine(
      (value) => value === null || parsePhone(value) === value,
      'phone must be a valid number in E.164 form, or null',
    ),
    currency: currency.refine(
      (value) => CURRENCIES.includes(value),
      'currency must be the ISO 4217 code of a currency in use',
    ),
    timeZone: timeZone.refine(isValidTimeZone, 'timeZone must be an IANA time zone name'),
  }),
  output: storeSchema,
};
