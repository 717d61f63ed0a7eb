import { buildBill } from '@/tests/support/builders/bill';

import { groupBillsIntoRows } from './billRows';

describe('groupBillsIntoRows', () => {
  it('gives each month one header when time zones interleave its bills', () => {
    const bills = [
      buildBill({ id: 'first', monthKey: '2026-01' }),
      buildBill({ id: 'second', monthKey: '2026-02' }),
      buildBill({ id: 'third', monthKey: '2026-01' }),
    ];

    const rowIds = groupBillsIntoRows(bills, 'monthKey').map((row) => row.id);

    expect(rowIds).toEqual(['2026-02', 'second', '2026-01', 'first', 'third']);
  });
});
