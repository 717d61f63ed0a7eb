import Papa from 'papaparse';
import * as z from 'zod';

import { type StoreDetails, storeDetailsSchema } from '@/domain/stores/store';

import { getShopCategory } from './shopCategories';

const REQUIRED_COLUMNS = ['name', 'category', 'lat', 'lng'];

const { name, address, hours, lat, lng } = storeDetailsSchema.shape;

const numberTextSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected a decimal number')
  .transform(Number);

const rowSchema = z.object({
  name,
  category: z.string().transform(getShopCategory),
  lat: numberTextSchema.pipe(lat),
  lng: numberTextSchema.pipe(lng),
  address: address.default(''),
  opening_hours: hours.default(''),
  phone: z.string().default(''),
});

export interface CsvStore extends Pick<
  StoreDetails,
  'name' | 'category' | 'lat' | 'lng' | 'address' | 'hours'
> {
  /** The row's number in a spreadsheet, where the header is row 1. */
  rowNumber: number;
  phoneText: string;
}

export interface StoresCsv {
  stores: CsvStore[];
  errors: { rowNumber: number; message: string }[];
}

/**
 * Parses the columns `name,category,lat,lng,address,opening_hours,phone`; the last three are
 * optional. An invalid row is left out and listed in `errors`. Throws for a missing column.
 */
export function parseStoresCsv(text: string): StoresCsv {
  const { data, meta, errors } = Papa.parse<Record<string, unknown>>(text, {
    header: true,
    delimiter: ',',
    transformHeader: (header) => header.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`The stores CSV header lacks the columns: ${missingColumns.join(', ')}`);
  }

  const result: StoresCsv = { stores: [], errors: [] };
  for (const [index, row] of data.entries()) {
    if (Object.values(row).every((value) => value === '')) continue;
    const rowNumber = index + 2;
    const syntaxError = errors.find(
      (error) => error.row === index && error.code !== 'TooFewFields',
    );
    if (syntaxError) {
      result.errors.push({ rowNumber, message: syntaxError.message });
      continue;
    }
    const parsed = rowSchema.safeParse(row);
    if (parsed.success) {
      const { opening_hours: hoursText, phone: phoneText, ...fields } = parsed.data;
      result.stores.push({ ...fields, hours: hoursText, phoneText, rowNumber });
    } else {
      const causes = parsed.error.issues.map(
        ({ path, message }) => `${path.join('.')}: ${message}`,
      );
      result.errors.push({ rowNumber, message: causes.join('; ') });
    }
  }
  return result;
}
