import lookUpTimeZone from '@photostructure/tz-lookup';
import countryToCurrency from 'country-to-currency';

import type { Coordinates } from '@/domain/geo/coordinates';

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(countryToCurrency));
const FALLBACK_CURRENCY = 'USD';

/** The ISO 4217 code of every country's currency, in alphabetical order. */
export const CURRENCIES = [...new Set(CURRENCY_BY_COUNTRY.values())].sort();

export function getDefaultCurrency(countryCode: string): string {
  return CURRENCY_BY_COUNTRY.get(countryCode) ?? FALLBACK_CURRENCY;
}

export function getTimeZone({ lat, lng }: Coordinates): string {
  return lookUpTimeZone(lat, lng);
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}
