/** The headers that name each column, in order of preference, as `normalizeHeader` gives them. */
const COLUMN_HEADERS = {
  productId: 'shopstrollid',
  title:
    'title productname itemname producttitle servicename name product item service particulars ' +
    'artikel produkt nom nombre producto नाम',
  description:
    'description body productdescription itemdescription details desc beschreibung descripción विवरण',
  shortDescription: 'shortdescription',
  price:
    'variantprice regularprice sellingprice price unitprice retailprice itemprice productprice ' +
    'rate mrp amount cost preis prix precio कीमत',
  salePrice: 'saleprice',
  saleStart: 'datesalepricestarts',
  saleEnd: 'datesalepriceends',
  availability: 'availability instock available stockstatus',
  quantity: 'variantinventoryqty inventoryquantity stock stockquantity quantity qty inventory',
  inventoryTracker: 'variantinventorytracker inventorytracker',
  inventoryPolicy: 'variantinventorypolicy continuesellingwhenoutofstock',
  handle: 'handle urlhandle',
  status: 'status',
  published: 'published',
  archived: 'archived',
  type: 'type',
  sourceId: 'id',
  sku: 'sku',
  parent: 'parent',
  variationName: 'variationname',
};

export type ColumnName = keyof typeof COLUMN_HEADERS;
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

/** Headers that continue with a currency ("Price INR") or, in Square, a location's name. */
const HEADER_PREFIXES: Partial<Record<ColumnName, string>> = {
  price: 'price',
  quantity: 'currentquantity',
};

/** Reduces `Item_Name`, `ITEM NAME*` and `Item name (required)` to `itemname`. */
function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function findColumnIndex(headers: string[], name: ColumnName): number | undefined {
  const prefix = HEADER_PREFIXES[name];
  return [
    ...COLUMN_HEADERS[name].split(' ').map((header) => headers.indexOf(header)),
    headers.findIndex((header) => prefix !== undefined && header.startsWith(prefix)),
  ].find((index) => index >= 0);
}

/** Returns the index of each known column in `cells`, read as a header row. */
export function findColumns(cells: string[]): ColumnIndexes {
  const headers = cells.map(normalizeHeader);
  const names = Object.keys(COLUMN_HEADERS) as ColumnName[];
  const entries = names.map((name) => [name, findColumnIndex(headers, name)]);
  return Object.fromEntries(entries.filter(([, index]) => index !== undefined));
}
