import * as z from 'zod';

const MONTHS_PER_YEAR = 12;

export const monthKeySchema = z.string().regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/);
export const dayKeySchema = z.iso.date();

/** Returns the date as `2026-02-01` in `timeZone`, or in the device's when that is omitted. */
export function getDayKey(date: Date, timeZone?: string): string {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(date)
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the month as `2026-02` in `timeZone`, or in the device's when that is omitted. */
export function getMonthKey(date: Date, timeZone?: string): string {
  return getDayKey(date, timeZone).slice(0, 'YYYY-MM'.length);
}

/** Returns `monthCount` consecutive month keys, oldest first, ending with `lastMonthKey`. */
export function listMonthKeys(lastMonthKey: string, monthCount: number): string[] {
  const [year = 0, month = 0] = lastMonthKey.split('-').map(Number);
  const firstIndex = year * MONTHS_PER_YEAR + month - monthCount;
  return Array.from({ length: monthCount }, (_, offset) => {
    const index = firstIndex + offset;
    const monthText = String((index % MONTHS_PER_YEAR) + 1).padStart(2, '0');
    return `${Math.floor(index / MONTHS_PER_YEAR)}-${monthText}`;
  });
}
