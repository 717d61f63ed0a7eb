import type { Bill } from './bill';

export interface BillHeaderRow {
  type: 'header';
  id: string;
  periodKey: string;
  /** The currency of the period's newest bill, for a total of zero. */
  currency: string;
}

export interface BillEntryRow {
  type: 'bill';
  id: string;
  bill: Bill;
  isFirst: boolean;
  isLast: boolean;
}

export type BillListRow = BillHeaderRow | BillEntryRow;

/**
 * Flattens `bills` into one header for each period, newest first, followed by its bills. Bills
 * from different time zones interleave at a period's boundary, so order alone cannot group them.
 */
export function groupBillsIntoRows(bills: Bill[], field: 'monthKey' | 'dayKey'): BillListRow[] {
  const groups = new Map<string, [Bill, ...Bill[]]>();
  for (const bill of bills) {
    const group = groups.get(bill[field]);
    if (group) group.push(bill);
    else groups.set(bill[field], [bill]);
  }
  return [...groups]
    .sort(([firstKey], [secondKey]) => secondKey.localeCompare(firstKey))
    .flatMap(([periodKey, group]): BillListRow[] => [
      { type: 'header', id: periodKey, periodKey, currency: group[0].currency },
      ...group.map((bill, index) => ({
        type: 'bill' as const,
        id: bill.id,
        bill,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ]);
}
