import { convertHtmlToText, getTitleKey } from './cellText';
import type { ColumnIndexes } from './columns';
import type { Row } from './table';

type Cells = Row['cells'];

/** The rows of one product. The first has its title and description. */
export type RowGroup = [Row, ...Row[]];

/** How one program lays out its products. */
export interface CsvFormat {
  /** Rows with the same key are one product. `null` marks a row that belongs to its `parent`. */
  getProductKey(row: Row): string | null;
  getTitle(cells: Cells): string;
  getDescription(cells: Cells): string;
  getPriceText(cells: Cells): string;
  getStockText(cells: Cells): string;
  isUnpublished(cells: Cells): boolean;
}

const SPREADSHEET: CsvFormat = {
  getProductKey: ({ rowNumber }) => String(rowNumber),
  getTitle: ({ title = '' }) => title,
  getDescription: ({ description, shortDescription }) => description || shortDescription || '',
  getPriceText: ({ salePrice, price }) => salePrice || price || '',
  getStockText: ({ availability, quantity }) => availability || quantity || '',
  isUnpublished: () => false,
};

const SHOPIFY: CsvFormat = {
  ...SPREADSHEET,
  getProductKey: ({ cells, rowNumber }) => cells.handle || `row ${rowNumber}`,
  getDescription: ({ description = '' }) => convertHtmlToText(description),
  getStockText({ price, quantity = '', inventoryTracker, inventoryPolicy = '' }) {
    // A row without a price only adds an image.
    if (price === '') return '';
    const isAlwaysSold = inventoryTracker === '' || /^(continue|true)$/i.test(inventoryPolicy);
    return isAlwaysSold && quantity !== '' ? 'in stock' : quantity;
  },
  isUnpublished: ({ status = '' }) => /^(draft|archived)$/i.test(status),
};

const WOOCOMMERCE: CsvFormat = {
  ...SPREADSHEET,
  getProductKey: ({ cells, rowNumber }) => (cells.parent ? null : String(rowNumber)),
  getTitle: ({ title = '' }) => convertHtmlToText(title),
  // The export writes a line break as a backslash and an n.
  getDescription: (cells) =>
    convertHtmlToText(SPREADSHEET.getDescription(cells).replace(/\\n/g, '\n')),
  // An imported price would not follow a sale's dates, so only an undated sale applies.
  getPriceText: (cells) =>
    cells.saleStart || cells.saleEnd ? (cells.price ?? '') : SPREADSHEET.getPriceText(cells),
  // Only 1 is published: 0 is private, -1 a draft, and a spreadsheet may reformat each of them.
  isUnpublished: ({ published = '' }) =>
    !/^(|true|yes)$/i.test(published) && Number(published.replace(',', '.')) !== 1,
};

const SQUARE: CsvFormat = {
  ...SPREADSHEET,
  getProductKey: ({ cells, rowNumber }) => getTitleKey(cells.title ?? '') || `row ${rowNumber}`,
  getPriceText: ({ price = '' }) => price,
  isUnpublished: ({ archived = '' }) => /^y(es)?$/i.test(archived),
};

export function detectFormat(columns: ColumnIndexes): CsvFormat {
  if (columns.handle !== undefined) return SHOPIFY;
  if (columns.variationName !== undefined) return SQUARE;
  const hasWooCommerceColumn = columns.parent !== undefined || columns.published !== undefined;
  return columns.type !== undefined && hasWooCommerceColumn ? WOOCOMMERCE : SPREADSHEET;
}

/**
 * Adds each variation to the group that its `parent` names by SKU or as `id:N`. One whose parent
 * is not in the file becomes a product.
 */
export function attachVariations(groups: RowGroup[], variations: Row[]): RowGroup[] {
  const groupsByReference = new Map<string | undefined, RowGroup>();
  for (const group of groups) {
    const { sku, sourceId } = group[0].cells;
    // A spreadsheet may have reformatted the ID 11 as 11.0.
    groupsByReference.set(sku, group).set(`id:${Number(sourceId)}`, group);
  }
  const allGroups = [...groups];
  for (const row of variations) {
    const group = groupsByReference.get(row.cells.parent);
    if (group) group.push(row);
    else allGroups.push([row]);
  }
  return allGroups;
}
