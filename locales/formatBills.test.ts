import Papa from 'papaparse';

import { renderReceiptHtml } from '@/domain/bills/receipt';
import { buildBill, buildSpendingSummary } from '@/tests/support/builders/bill';

import { formatDayKey, formatEntryTotals, formatReceipt } from './formatBills';
import { formatBillsCsv } from './formatBillsCsv';
import { formatInsightText } from './formatInsights';

let mockLanguageTag = 'en-IN';
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockLanguageTag }] }));

beforeEach(() => {
  mockLanguageTag = 'en-IN';
});

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

describe('a receipt', () => {
  it('shows a rounding row between two lines of 1.01 and a total of 2.01', () => {
    const line = { name: 'Loose tea', qty: 0.25, unitPrice: 4.02 };

    const receipt = formatReceipt(buildBill({ items: [line, line], tax: 0, total: 2.01 }));

    expect(receipt.lines.map(({ value }) => value)).toEqual(['₹1.01', '₹1.01']);
    expect(receipt.subtotals).toContainEqual({ label: 'Rounding', value: '-₹0.01' });
    expect(receipt.total.value).toBe('₹2.01');
  });

  it('keeps markup in every name as text in the PDF', () => {
    const name = '<b>Tea</b>';
    const items = [{ name, qty: 1, unitPrice: 10 }];
    const bill = buildBill({ items, storeName: name, storeAddress: name, shopperFirstName: name });

    const html = renderReceiptHtml(formatReceipt(bill));

    expect(html).not.toContain('<b>');
    expect(html.split('&#60;b&#62;Tea&#60;/b&#62;')).toHaveLength(5);
  });
});

describe('a time zone that the device lacks', () => {
  const timeZone = 'Mars/Olympus';

  it('leaves the receipt its date of issue', () => {
    const { details } = formatReceipt(buildBill({ timeZone, dayKey: '2026-02-01' }));

    expect(details).toContainEqual({ label: 'Date', value: expect.stringMatching(/^1 Feb 2026/) });
  });

  it('leaves a list row its date', () => {
    expect(formatDayKey('2026-02-01', timeZone, Date.parse('2026-03-01'))).toBe('1 Feb');
  });
});

describe('the CSV export', () => {
  it('keeps a formula in a name as text', () => {
    const bill = buildBill({ storeName: '@shop', items: [{ name: '=1+1', qty: 1, unitPrice: 2 }] });

    expect(parseRows(formatBillsCsv([bill]))).toMatchObject([
      { Store: "'@shop", Items: "'=1+1 (1 × 2)" },
    ]);
  });

  it('lists a void bill without counting it', () => {
    expect(parseRows(formatBillsCsv([buildBill({ status: 'void' })]))).toMatchObject([
      { Status: 'Void', Total: '218', 'Counted total': '0' },
    ]);
  });
});

describe('formatEntryTotals', () => {
  it('shows each currency apart', () => {
    const { entries } = buildSpendingSummary('2026-02', [{}, { currency: 'EUR', total: 5 }]);

    expect(formatEntryTotals(entries, 'INR')).toBe('₹218 · €5');
  });
});

describe('formatInsightText', () => {
  it.each([
    ['en-IN', '€1,25,000.50 in March'],
    ['de-DE', '125.000,50\u00a0€ in März'],
  ])('writes figures for %s', (languageTag, expected) => {
    mockLanguageTag = languageTag;

    expect(formatInsightText('{amount EUR 125000.5} in {month 2026-03}')).toBe(expected);
  });
});
