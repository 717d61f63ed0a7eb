import type { Bill } from './bill';

export type BillListRow =
  | { type: 'header'; id: string; periodKey: string }
  | { type: 'bill'; id: string; bill: Bill; isFirst: boolean; isLast: boolean };

/**
 * Flattens `bills` into one header for each period, newest first, followed by its bills. Bills
 * from different time zones interleave at a period's boundary, so order alone cannot group them.
 */
export function groupBillsIntoRows(bills: Bill[], field: 'monthKey' | 'dayKey'): BillListRow[] {
  const groups = new Map<string, Bill[]>();
  for (const bill of bills) {
    const group = groups.get(bill[field]) ?? [];
    group.push(bill);
    groups.set(bill[field], group);
  }
  return [...groups]
    .sort(([firstKey], [secondKey]) => secondKey.localeCompare(firstKey))
    .flatMap(([periodKey, group]): BillListRow[] => [
      { type: 'header', id: periodKey, periodKey },
      ...group.map((bill, index) => ({
        type: 'bill' as const,
        id: bill.id,
        bill,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ]);
}
