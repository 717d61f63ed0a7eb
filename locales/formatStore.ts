import type { OpeningPeriod } from '@/domain/hours/weeklyHours';
import { isAllDay } from '@/domain/stores/dayHours';

import { formatNumber } from './format';
import { formatMinuteOfDay } from './formatHours';
import { i18n } from './i18n';

/** Constructing a formatter is slow on Hermes, and a search names every currency. */
const currencyNames = new Map<string, string>();

function formatPeriod(period: OpeningPeriod): string {
  if (isAllDay(period)) return i18n.t('stores.allDay');
  return i18n.t('stores.timeRange', {
    start: formatMinuteOfDay(period.openMinute),
    end: formatMinuteOfDay(period.closeMinute),
  });
}

/** Writes "Closed", or one line for each period. */
export function formatDayHours(periods: OpeningPeriod[]): string {
  return periods.length === 0 ? i18n.t('stores.closed') : periods.map(formatPeriod).join('\n');
}

/** Names INR "Indian rupees". Hermes has no `Intl.DisplayNames`, so it formats an amount. */
export function formatCurrencyName(currency: string): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const name =
    currencyNames.get(currency) ??
    formatNumber(2, { style: 'currency', currency, currencyDisplay: 'name', ...digits })
      .replace(formatNumber(2), '')
      .trim();
  currencyNames.set(currency, name);
  return name;
}

/** Writes `America/New_York` as "America/New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
