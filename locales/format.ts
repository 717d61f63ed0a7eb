import { getLocales } from 'expo-localization';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { i18n } from './i18n';

const RELATIVE_TIME_LIMIT_MS = 7 * DAY_MS;

/** Constructing a formatter is slow on Hermes, and every list row formats a price or a distance. */
const numberFormatters = new Map<string, Intl.NumberFormat>();

/** The device's language tag, which decides how numbers and dates are written and read. */
export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  const locale = getDeviceLocale();
  const key = JSON.stringify([locale, options]);
  const formatter = numberFormatters.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormatters.set(key, formatter);
  return formatter.format(value);
}

// i18next would write `{{count, number}}` for the text's language, and not for the device's region.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));

/** Formats 2500 as ₹2,500 and 14.9 as £14.90; `showsDecimals` forces ₹2,500.00. */
export function formatMoney(amount: number, currency: string, showsDecimals = false): string {
  const digitCount = showsDecimals || !Number.isInteger(amount) ? 2 : 0;
  return formatNumber(amount, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

export function formatDistance(distanceKm: number): string {
  const meters = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (meters < 1000) return i18n.t('common.meters', { value: formatNumber(meters) });
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return i18n.t('common.kilometers', {
    value: formatNumber(distanceKm, { maximumFractionDigits }),
  });
}

export function formatDate(
  timestamp: number,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
): string {
  return new Intl.DateTimeFormat(getDeviceLocale(), options).format(timestamp);
}

export function formatTime(timestamp: number): string {
  return formatDate(timestamp, { hour: 'numeric', minute: '2-digit' });
}

export function formatDateTime(timestamp: number): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats a duration in its largest unit: "12 min", "3 h" or "2 days". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return i18n.t('common.minutes', { count: minuteCount });
  const hourCount = Math.round(durationMs / HOUR_MS);
  if (hourCount < 24) return i18n.t('common.hours', { count: hourCount });
  return i18n.t('common.days', { count: Math.round(durationMs / DAY_MS) });
}

/** Formats a past time as "just now", "12 min ago" or, after a week, as a date. */
export function formatTimeAgo(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return i18n.t('common.justNow');
  if (ageMs >= RELATIVE_TIME_LIMIT_MS) return formatDate(timestamp);
  return i18n.t('common.timeAgo', { duration: formatDuration(ageMs) });
}

/** Joins the parts of a detail line, such as "Food · 250 m", leaving out empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
