import { parseAmount } from '@/domain/money/parseAmount';
import { AVAILABILITIES, type Availability } from '@/domain/products/availability';
import {
  PRODUCT_DESCRIPTION_MAX_LENGTH,
  PRODUCT_TITLE_MAX_LENGTH,
} from '@/domain/products/product';
import type { RefusalReason } from '@/domain/refusalReasons';

import { normalizeTitle, shortenText } from './cellText';
import type { CsvFormat, RowGroup } from './formats';
import { parseStockText } from './stockText';
import type { Row } from './table';

export interface CsvProduct {
  rowNumber: number;
  /** The ID in a file that this app exported. */
  productId: string | null;
  title: string;
  description: string;
  isDescriptionShortened: boolean;
  /** The lowest price among the variants. */
  price: number | null;
  /** The best availability among the variants, or `null` if the file does not say. */
  availability: Availability | null;
}

export interface CsvError {
  rowNumber: number;
  reason: RefusalReason;
  title?: string;
  /** The cell that was refused. */
  value?: string;
}

type Variant = Pick<CsvProduct, 'price' | 'availability'>;

/** What people write for "no value". Square writes `variable` for a price entered at each sale. */
const NO_VALUE_PATTERN = /^(|[-–—]|n\/?a|null|none|variable|(price )?on request)$/i;
const TOTAL_ROW_PATTERN = /^(grand |sub ?)?totals?:?$/i;

function convertVariant(row: Row, format: CsvFormat, locale: string): Variant | CsvError {
  const { rowNumber, cells } = row;
  if (row.hasExtraCells) return { rowNumber, reason: 'csv_extra_cells' };

  const priceText = format.getPriceText(cells);
  const price = NO_VALUE_PATTERN.test(priceText) ? null : parseAmount(priceText, locale);
  if (price && 'reason' in price) return { rowNumber, reason: price.reason, value: priceText };

  const stockText = format.getStockText(cells);
  const availability = parseStockText(stockText);
  if (availability === null && !NO_VALUE_PATTERN.test(stockText)) {
    return { rowNumber, reason: 'csv_stock_unknown', value: stockText };
  }
  return { price: price?.amount ?? null, availability };
}

function mergeVariants(variants: Variant[]): Variant {
  const prices = variants.map(({ price }) => price).filter((price) => price !== null);
  return {
    price: prices.length > 0 ? prices.reduce((lowest, price) => Math.min(lowest, price)) : null,
    availability:
      AVAILABILITIES.find((value) => variants.some((item) => item.availability === value)) ?? null,
  };
}

function findSkipReason({ cells }: Row, title: string, format: CsvFormat): RefusalReason | null {
  if (title === '') return 'csv_name_missing';
  if (title.length > PRODUCT_TITLE_MAX_LENGTH) return 'csv_name_too_long';
  if (TOTAL_ROW_PATTERN.test(title) && !cells.productId) return 'csv_total_row';
  return format.isUnpublished(cells) ? 'csv_unpublished' : null;
}

/** Returns one product, or the first cause for which its rows are skipped. */
export function convertRows(
  rows: RowGroup,
  format: CsvFormat,
  locale: string,
): CsvProduct | CsvError {
  const mainRow = rows.find(({ cells }) => cells.title !== '') ?? rows[0];
  const { rowNumber, cells } = mainRow;
  const title = normalizeTitle(format.getTitle(cells));
  const reason = findSkipReason(mainRow, title, format);
  if (reason) return { rowNumber, reason, title };

  const results = rows
    .filter((row) => !format.isUnpublished(row.cells))
    .map((row) => convertVariant(row, format, locale));
  const error = results.find((result) => 'reason' in result);
  if (error) return { ...error, title };

  const description = format.getDescription(cells);
  return {
    rowNumber,
    productId: cells.productId || null,
    title,
    description: shortenText(description, PRODUCT_DESCRIPTION_MAX_LENGTH),
    isDescriptionShortened: description.length > PRODUCT_DESCRIPTION_MAX_LENGTH,
    ...mergeVariants(results.filter((result) => 'price' in result)),
  };
}
