import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PRODUCT_DESCRIPTION_MAX_LENGTH } from '@/domain/products/product';

import { IMPORT_MAX_BYTE_COUNT, IMPORT_MAX_PRODUCT_COUNT } from './importLimits';
import { parseProductCsv } from './parseProductCsv';

function listProducts(text: string): unknown[] {
  return parseProductCsv(text, 'en-IN').products.map((product) => [
    product.title,
    product.price,
    product.availability,
    product.description,
  ]);
}

function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', `${name}.csv`), 'utf8');
}

function buildCsv(productCount: number): string {
  return ['Name', ...Array.from({ length: productCount }, (_, index) => `Tea ${index}`)].join('\n');
}

describe('an owner’s spreadsheet', () => {
  it.each([
    ['a clean file', 'Name,Price,Stock\nTea,14.99,3\nCake,2500,0'],
    ['semicolons', 'Name;Price;Stock\nTea;14,99;3\nCake;2500;0'],
    ['tabs', 'Name\tPrice\tStock\nTea\t14.99\t3\nCake\t2500\t0'],
    ['a byte order mark', '\ufeff"Name",Price,Stock\nTea,14.99,3\nCake,2500,0'],
    ['mixed line breaks', 'Name,Price,Stock\r\nTea,14.99,3\nCake,2500,0\r'],
    ['a title above the header', 'Price list, May\n\nName;Price;Stock\nTea;14,99;3\nCake;2500;0'],
    ['blank rows', 'Name,Price,Stock\n\nTea,14.99,3\n,,\n \nCake,2500,0\n'],
    ['a repeated header', 'Name,Price,Stock\nTea,14.99,3\nName,Price,Stock\nCake,2500,0'],
    ['a code fence', '```csv\nName,Price,Stock\nTea,14.99,3\nCake,2500,0\n```'],
    ['upper case', 'NAME,PRICE,STOCK\nTea,14.99,3\nCake,2500,0'],
    ['other headers', 'Qty,Item Name,Price (₹)\n3, Tea ,Rs 14.99\n0,Cake,"₹2,500/-"'],
    ['stock in words', 'Name,Price,Available\nTea,14.99,Yes\nCake,2500,Sold out'],
  ])('gives the same products with %s', (_name, text) => {
    expect(listProducts(text)).toEqual([
      ['Tea', 14.99, 'in_stock', ''],
      ['Cake', 2500, 'out', ''],
    ]);
  });

  it.each(['-3', '−3', '(3)', '(-)3', '3-'])('reads the quantity %s as out of stock', (text) => {
    expect(listProducts(`Name,Stock\nTea,${text}`)).toEqual([['Tea', null, 'out', '']]);
  });

  it('keeps markup as text', () => {
    expect(listProducts('Name,Description\n<b>Tea</b>,1 <2> 3')).toEqual([
      ['<b>Tea</b>', null, null, '1 <2> 3'],
    ]);
  });

  it('shortens a long description and says so', () => {
    const [product] = parseProductCsv(`Name,Details\nTea,${'a'.repeat(3000)}`, 'en').products;

    expect(product?.description).toHaveLength(PRODUCT_DESCRIPTION_MAX_LENGTH);
    expect(product?.isDescriptionShortened).toBe(true);
  });

  it.each([
    ['Cake,2.500,', 'amount_ambiguous'],
    ['Cake,free,', 'amount_invalid'],
    ['Cake,2,500,1', 'csv_extra_cells'],
    ['Cake,5,maybe', 'csv_stock_unknown'],
    [',5,', 'csv_name_missing'],
    [`${'a'.repeat(81)},5,`, 'csv_name_too_long'],
    ['Total,5,', 'csv_total_row'],
  ])('skips only the row "%s", as %s, with its spreadsheet row number', (row, reason) => {
    const result = parseProductCsv(`Menu\nName,Price,Stock\n"Green\ntea",5,\n\n${row}`, 'en-IN');

    expect(result).toMatchObject({
      products: [{ title: 'Green tea', rowNumber: 3 }],
      errors: [{ rowNumber: 5, reason }],
    });
  });
});

describe('a shop system’s export', () => {
  it('merges Shopify’s variant rows and reduces HTML to text', () => {
    expect(listProducts(readFixture('shopify'))).toEqual([
      ['Linen shirt', 40, 'in_stock', 'Cool & light.\n• Linen\n• Hand wash'],
      ['Straw hat', 18.5, 'out', ''],
      ['Gift wrap', 2, 'in_stock', ''],
    ]);
  });

  it('merges WooCommerce’s variations and applies undated sales', () => {
    expect(listProducts(readFixture('woocommerce'))).toEqual([
      ['Mug', 9, 'in_stock', 'Thrown by hand.\nGlazed twice.'],
      ['Salt & pepper set', 22, 'out', 'Olive wood'],
      ['Teapot', 35, 'in_stock', ''],
    ]);
  });

  it.each([
    ['1.0', 1],
    ['TRUE', 1],
    ['0.0', 0],
    ['-1.0', 0],
    ['−1', 0],
    ['(1)', 0],
  ])('reads WooCommerce’s Published value %s as %d products', (published, productCount) => {
    expect(listProducts(`Type,Name,Published\nsimple,Mug,${published}`)).toHaveLength(productCount);
  });

  it('merges a WooCommerce variation into a parent whose ID has decimals', () => {
    const text = 'ID,Type,Name,Price,Parent\n11.0,variable,Mug,,\n12.0,variation,Large,14,id:11';

    expect(listProducts(text)).toEqual([['Mug', 14, null, '']]);
  });

  it('merges Square’s variations and reads a variable price as none', () => {
    expect(listProducts(readFixture('square'))).toEqual([
      ['Latte', 3.5, null, 'Espresso and milk'],
      ['House beans', 11, 'out', ''],
      ['Catering', null, null, ''],
    ]);
  });

  it.each(['shopify', 'woocommerce', 'square'])('skips what %s does not publish', (name) => {
    expect(parseProductCsv(readFixture(name), 'en').errors).toMatchObject([
      { reason: 'csv_unpublished' },
    ]);
  });
});

describe('a whole file', () => {
  it('is accepted at the product limit', () => {
    expect(listProducts(buildCsv(IMPORT_MAX_PRODUCT_COUNT))).toHaveLength(IMPORT_MAX_PRODUCT_COUNT);
  });

  it.each([
    ['csv_too_many_products', buildCsv(IMPORT_MAX_PRODUCT_COUNT + 1)],
    ['csv_too_large', `Name\n${'a'.repeat(IMPORT_MAX_BYTE_COUNT)}`],
    ['csv_empty', ''],
    ['csv_empty', 'Name,Price\n'],
    ['csv_name_column_missing', 'Handle,Option1 Name,Variant Price\nhat,Title,5'],
    ['csv_broken_quotes', 'Name,Price\n"Tea,5\nCake,6'],
    ['file_not_text', 'Name\nCaf\ufffd'],
  ])('is refused as %s', (reason, text) => {
    expect(parseProductCsv(text, 'en')).toMatchObject({
      isRefused: true,
      products: [],
      errors: [{ reason }],
    });
  });
});
