import { type Bill, QUANTITY_DECIMAL_COUNT } from '@/domain/bills/bill';
import { getDayKey } from '@/domain/bills/calendarKeys';
import type { Receipt, ReceiptRow } from '@/domain/bills/receipt';
import { sumEntriesBy, type SummaryEntry } from '@/domain/bills/summaries';
import { type BillTotals, calculateBillTotals, calculateLineAmount } from '@/domain/bills/totals';
import { getSupportedTimeZone } from '@/domain/stores/region';
import { DAY_MS } from '@/domain/time/durations';

import { formatDate, formatMoney, formatNumber, joinDetails } from './format';
import { i18n } from './i18n';

const KEY_DATE_OPTIONS = { timeZone: 'UTC', calendar: 'gregory' };

export function formatMonthKey(
  monthKey: string,
  options: Intl.DateTimeFormatOptions = { month: 'long', year: 'numeric' },
): string {
  return formatDate(Date.parse(`${monthKey}-01`), { ...options, ...KEY_DATE_OPTIONS });
}

/** Formats a day in `timeZone` as "Today", "Yesterday" or a date. */
export function formatDayKey(
  dayKey: string,
  timeZone: string,
  now: number,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
): string {
  const todayKey = getDayKey(new Date(now), getSupportedTimeZone(timeZone));
  const ageMs = Date.parse(todayKey) - Date.parse(dayKey);
  if (ageMs === 0) return i18n.t('bills.today');
  if (ageMs === DAY_MS) return i18n.t('bills.yesterday');
  return formatDate(Date.parse(dayKey), { ...options, ...KEY_DATE_OPTIONS });
}

/** A bill shows the store's time, which agrees with the day and month that it is filed under. */
export function formatBillTime(bill: Bill): string {
  const timeZone = getSupportedTimeZone(bill.timeZone);
  return formatDate(bill.issuedAt, { hour: 'numeric', minute: '2-digit', timeZone });
}

export function formatQuantity(qty: number): string {
  return formatNumber(qty, { maximumFractionDigits: QUANTITY_DECIMAL_COUNT });
}

export function formatPercent(percent: number): string {
  return formatNumber(percent / 100, { style: 'percent', maximumFractionDigits: 3 });
}

/** Lists one total for each currency, or zero in `defaultCurrency`. */
export function formatEntryTotals(entries: SummaryEntry[], defaultCurrency: string): string {
  if (entries.length === 0) return formatMoney(0, defaultCurrency);
  return joinDetails(
    ...sumEntriesBy(entries, 'currency').map(({ key, total }) => formatMoney(total, key)),
  );
}

export function formatTotalRows(
  { subtotal, tax, rounding, total }: BillTotals,
  { currency, taxPercent }: Pick<Bill, 'currency' | 'taxPercent'>,
): Pick<Receipt, 'subtotals' | 'total'> {
  const buildRow = (label: string, amount: number): ReceiptRow => ({
    label,
    value: formatMoney(amount, currency, true),
  });
  const taxLabel =
    taxPercent === null
      ? i18n.t('bills.tax')
      : i18n.t('bills.taxAtRate', { rate: formatPercent(taxPercent) });
  return {
    subtotals: [
      buildRow(i18n.t('bills.subtotal'), subtotal),
      buildRow(taxLabel, tax),
      ...(rounding === 0 ? [] : [buildRow(i18n.t('bills.rounding'), rounding)]),
    ],
    total: buildRow(i18n.t('bills.total'), total),
  };
}

export function formatReceipt(bill: Bill): Receipt {
  const { currency, number, shopperFirstName } = bill;
  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } as const;
  const dateTime = `${formatDate(Date.parse(bill.dayKey), dateOptions)}, ${formatBillTime(bill)}`;
  return {
    title: i18n.t('bills.numberedBill', { number }),
    storeName: bill.storeName,
    storeAddress: bill.storeAddress,
    statusLabel: bill.status === 'issued' ? null : i18n.t(`bills.statuses.${bill.status}`),
    details: [
      { label: i18n.t('bills.billNumber'), value: i18n.t('bills.number', { number }) },
      { label: i18n.t('bills.date'), value: dateTime },
      ...(shopperFirstName ? [{ label: i18n.t('bills.billedTo'), value: shopperFirstName }] : []),
    ],
    lines: bill.items.map((item) => ({
      label: item.name,
      detail: `${formatQuantity(item.qty)} × ${formatMoney(item.unitPrice, currency, true)}`,
      value: formatMoney(calculateLineAmount(item), currency, true),
    })),
    ...formatTotalRows(calculateBillTotals(bill.items, bill.tax), bill),
    footer: i18n.t('bills.receiptFooter'),
  };
}
