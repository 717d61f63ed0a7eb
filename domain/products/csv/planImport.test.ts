import fc from 'fast-check';

import { AVAILABILITIES } from '@/domain/products/availability';
import { type Product, productDetailsSchema } from '@/domain/products/product';
import { buildProduct } from '@/tests/support/builders/product';

import { formatProductCsv } from './formatProductCsv';
import { parseProductCsv } from './parseProductCsv';
import { type ImportPlan, planImport } from './planImport';

const TEA = buildProduct({ id: 'tea', title: 'Tea', price: 20, availability: 'limited' });

function planText(text: string, catalogue: Product[], locale = 'en-IN'): ImportPlan {
  return planImport(parseProductCsv(text, locale), catalogue);
}

describe('planImport', () => {
  it('adds a product with a new name', () => {
    expect(planText('Name\nCake', [TEA]).additions).toMatchObject([{ title: 'Cake' }]);
  });

  it('changes only the fields that the file has a column for', () => {
    expect(planText('Name,Price\n  TEA ,25', [TEA]).updates.map(({ changes }) => changes)).toEqual([
      { price: 25 },
    ]);
  });

  it('keeps the availability when its cell is blank', () => {
    expect(planText('Name,Availability\nTea,', [TEA]).unchangedCount).toBe(1);
  });

  it('renames a product that the row identifies', () => {
    expect(planText('Name,Shopstroll ID\nChai,tea', [TEA]).updates).toMatchObject([
      { changes: { title: 'Chai' } },
    ]);
  });

  it('matches by name when the ID is from another store', () => {
    expect(planText('Name,Shopstroll ID\nTea,other', [TEA]).unchangedCount).toBe(1);
  });

  it.each([
    ['csv_duplicate_name', 'Name\nCake\ncake'],
    ['csv_duplicate_id', 'Name,Shopstroll ID\nTea,tea\nCake,tea'],
  ])('skips the later row as %s', (reason, text) => {
    expect(planText(text, [TEA]).skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  it('changes nothing for an export of any catalogue, in any locale', () => {
    const parts = [...`'"=+-@,;|\t\n\r a€`, '<b>', '&amp;', 'Total', 'Name', '\r\n', '\\n'];
    const texts = fc.string({ unit: fc.constantFrom(...parts), maxLength: 8 });
    const details = fc.record({
      title: texts.filter((title) => title.trim() !== ''),
      description: texts,
      price: fc.option(fc.nat(9_999_999).map((cents) => cents / 100)),
      availability: fc.constantFrom(...AVAILABILITIES),
      imageUrls: fc.constant([]),
    });
    const locales = fc.constantFrom('en-IN', 'de-DE');

    fc.assert(
      fc.property(fc.array(details, { minLength: 1 }), locales, (items, locale) => {
        const catalogue = items.map((item, index) =>
          buildProduct({ ...productDetailsSchema.parse(item), id: `product${index}` }),
        );
        expect(planText(formatProductCsv(catalogue), catalogue, locale)).toEqual({
          additions: [],
          updates: [],
          skippedRows: [],
          unchangedCount: catalogue.length,
        });
      }),
    );
  });
});
