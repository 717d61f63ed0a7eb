import { buildSpendingReport } from '@/domain/bills/spendingReport';
import { buildSpendingSummary } from '@/tests/support/builders/bill';

import { buildInsightFacts } from './insightFacts';
import { findUnsupportedFigure, renderInsightText, restoreStoreNames } from './insightText';
import { computeObservations } from './observations';

const report = buildSpendingReport(
  [
    buildSpendingSummary('2026-02', [{ total: 100 }, { total: 150.5 }]),
    buildSpendingSummary('2026-03', [
      { total: 749.5, category: 'fashion', storeKey: 'shoes', storeName: 'Stride' },
    ]),
  ],
  { months: 3, lastMonthKey: '2026-03' },
);
const facts = buildInsightFacts(report);

describe('findUnsupportedFigure', () => {
  it('accepts tags for values in the totals', () => {
    const text =
      'Over {count 3} months you often spent at {store 2}: {percent 75} of {amount INR 1000}, ' +
      'with {amount INR 749.5} in {month 2026-03}.';

    expect(findUnsupportedFigure(text, facts)).toBeNull();
  });

  it.each([
    '{amount INR 750}',
    '{amount USD 1000}',
    '{percent 74}',
    '{month 2025-12}',
    '{store 3}',
    '{count 4}',
    '1000',
    '९९९',
    'twice',
    'Thousands',
    'forty',
    '{',
  ])('finds %s', (figure) => {
    expect(findUnsupportedFigure(`You spent ${figure} on food.`, facts)).toBe(figure);
  });
});

describe('restoreStoreNames', () => {
  it('keeps a name that looks like a tag or a replacement pattern as text', () => {
    expect(restoreStoreNames('At {store 1}.', ['$& {percent 5}'])).toBe('At $& (percent 5).');
  });
});

describe('renderInsightText', () => {
  it('formats each kind of figure', () => {
    const text = renderInsightText(
      '{amount EUR 1299.5}, {percent 46}, {count 3}, {month 2026-03}',
      {
        formatAmount: (amount, currency) => `${amount.toLocaleString('de-DE')} ${currency}`,
        formatPercent: (percent) => `${percent} %`,
        formatCount: (count) => `${count}×`,
        formatMonth: (monthKey) => `month ${monthKey}`,
      },
    );

    expect(text).toBe('1.299,5 EUR, 46 %, 3×, month 2026-03');
  });
});

describe('computeObservations', () => {
  it('names the largest category, month and store', () => {
    expect(computeObservations(report)).toEqual([
      { kind: 'topCategory', category: 'fashion', sharePercent: 75 },
      { kind: 'highestMonth', monthKey: '2026-03', amount: 749.5, currency: 'INR' },
      { kind: 'topStore', storeName: 'Stride', amount: 749.5, currency: 'INR' },
    ]);
  });
});
