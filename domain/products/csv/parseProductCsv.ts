import type { RefusalReason } from '@/domain/refusalReasons';

import { convertRows, type CsvError, type CsvProduct } from './convertRows';
import { attachVariations, type CsvFormat, detectFormat, type RowGroup } from './formats';
import { IMPORT_MAX_BYTE_COUNT, IMPORT_MAX_PRODUCT_COUNT } from './importLimits';
import { findHeader, type Header, readRows, type Row } from './table';

export interface ParsedProductCsv {
  products: CsvProduct[];
  /** The skipped rows or, if `isRefused`, the one cause. */
  errors: CsvError[];
  isRefused: boolean;
  /** Without the column, an existing product keeps its value. */
  hasDescriptionColumn: boolean;
  hasPriceColumn: boolean;
}

/** What decoding a spreadsheet file, or text in another encoding, as UTF-8 leaves behind. */
const UNDECODABLE_CHARACTERS = ['\ufffd', '\0'];

function refuseFile(reason: RefusalReason, rowNumber = 1): ParsedProductCsv {
  const columns = { hasDescriptionColumn: false, hasPriceColumn: false };
  return { products: [], errors: [{ rowNumber, reason }], isRefused: true, ...columns };
}

/** Stops at the first row that makes the whole file unusable. */
function readGroups(text: string, header: Header, format: CsvFormat): RowGroup[] | CsvError {
  const groupsByKey = new Map<string, RowGroup>();
  const variations: Row[] = [];
  let error: CsvError | undefined;

  readRows(text, header, (row) => {
    const { rowNumber } = row;
    const key = format.getProductKey(row);
    if (key === null) variations.push(row);
    else if (groupsByKey.has(key)) groupsByKey.get(key)?.push(row);
    else groupsByKey.set(key, [row]);

    // An unclosed quote absorbs the rows after it, so none of them can be trusted.
    if (row.hasBrokenQuotes) error = { rowNumber, reason: 'csv_broken_quotes' };
    return !error && groupsByKey.size <= IMPORT_MAX_PRODUCT_COUNT;
  });
  return error ?? attachVariations([...groupsByKey.values()], variations);
}

/** Reads an owner's spreadsheet, or an export from this app, Shopify, WooCommerce or Square. */
export function parseProductCsv(fileText: string, locale: string): ParsedProductCsv {
  if (fileText.length > IMPORT_MAX_BYTE_COUNT) return refuseFile('csv_too_large');
  if (UNDECODABLE_CHARACTERS.some((character) => fileText.includes(character))) {
    return refuseFile('file_not_text');
  }
  // CRLF is left to the cells, because replacing it here would copy the whole file.
  const text = fileText.replace(/\r(?!\n)/g, '\n');
  const header = findHeader(text);
  if (!header) return refuseFile(text.trim() === '' ? 'csv_empty' : 'csv_name_column_missing');

  const { columns } = header;
  const format = detectFormat(columns);
  const groups = readGroups(text, header, format);
  if ('reason' in groups) return refuseFile(groups.reason, groups.rowNumber);
  if (groups.length === 0) return refuseFile('csv_empty');
  if (groups.length > IMPORT_MAX_PRODUCT_COUNT) return refuseFile('csv_too_many_products');

  const results = groups.map((rows) => convertRows(rows, format, locale));
  return {
    products: results.filter((result) => 'price' in result),
    errors: results.filter((result) => 'reason' in result),
    isRefused: false,
    hasDescriptionColumn: (columns.description ?? columns.shortDescription) !== undefined,
    hasPriceColumn: (columns.price ?? columns.salePrice) !== undefined,
  };
}
