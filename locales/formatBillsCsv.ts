import type { Bill } from '@/domain/bills/bill';
import { formatCsv } from '@/domain/csv/formatCsv';

import type { bills as billsCopy } from './en/bills';
import { i18n } from './i18n';

type Column = keyof typeof billsCopy.csv.columns;

const CELL_GETTERS: Record<Column, (bill: Bill) => string | number | null> = {
  date: (bill) => bill.dayKey,
  number: (bill) => bill.number,
  store: (bill) => bill.storeName,
  shopper: (bill) => bill.shopperFirstName,
  category: (bill) => i18n.t(`categories.${bill.category}`),
  status: (bill) => i18n.t(`bills.statuses.${bill.status}`),
  items: (bill) =>
    bill.items.map(({ name, qty, unitPrice }) => `${name} (${qty} × ${unitPrice})`).join('; '),
  tax: (bill) => bill.tax,
  total: (bill) => bill.total,
  countedTotal: (bill) => (bill.status === 'issued' ? bill.total : 0),
  currency: (bill) => bill.currency,
};

/** One row for each bill. The sum of "Counted total" in one currency equals the app's total. */
export function formatBillsCsv(bills: Bill[]): string {
  const columns = Object.keys(CELL_GETTERS) as Column[];
  return formatCsv([
    columns.map((column) => i18n.t(`bills.csv.columns.${column}`)),
    ...bills.map((bill) => columns.map((column) => CELL_GETTERS[column](bill))),
  ]);
}
