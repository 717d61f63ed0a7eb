import { buildBill, buildSpendingSummary } from '@/tests/support/builders/bill';

import { buildSpendingReport, getLastMonthKey } from './spendingReport';
import { removeBillFromEntries } from './summaries';

const PERIOD = { months: 3, lastMonthKey: '2026-03' } as const;

describe('buildSpendingReport', () => {
  it('covers each month of the period, and no earlier one', () => {
    const summaries = [
      buildSpendingSummary('2025-12', [{ total: 500 }]),
      buildSpendingSummary('2026-01', [{ total: 0.1 }, { total: 0.2 }]),
      buildSpendingSummary('2026-03', [{ total: 30 }]),
    ];

    const [spending] = buildSpendingReport(summaries, PERIOD).currencies;

    expect(spending?.byMonth.map((month) => month.total)).toEqual([0.3, 0, 30]);
    expect(spending?.total).toBe(30.3);
  });

  it('keeps currencies apart, the most used first', () => {
    const bills = [{ total: 9000 }, { currency: 'EUR', total: 5 }, { currency: 'EUR', total: 7 }];

    const report = buildSpendingReport([buildSpendingSummary('2026-03', bills)], PERIOD);

    expect(report.currencies).toMatchObject([
      { currency: 'EUR', total: 12 },
      { currency: 'INR', total: 9000 },
    ]);
  });

  it('counts a renamed store once, under its latest name', () => {
    const summaries = [
      buildSpendingSummary('2026-03', [{ storeName: 'New Name' }]),
      buildSpendingSummary('2026-01', [{ storeName: 'Old Name' }]),
    ];

    const report = buildSpendingReport(summaries, PERIOD);

    expect(report.currencies[0]?.byStore).toEqual([{ key: 'bakery', total: 436 }]);
    expect(report.storeNames.get('bakery')).toBe('New Name');
  });
});

describe('getLastMonthKey', () => {
  it('extends to a bill from a time zone where the next month has begun', () => {
    expect(getLastMonthKey([buildSpendingSummary('2026-04', [{}])], '2026-03')).toBe('2026-04');
  });
});

describe('removeBillFromEntries', () => {
  it('keeps an entry whose remaining bill is free', () => {
    const { entries } = buildSpendingSummary('2026-03', [{ total: 0 }, { total: 218 }]);

    expect(removeBillFromEntries(entries, buildBill())).toMatchObject([{ total: 0, billCount: 1 }]);
  });
});
