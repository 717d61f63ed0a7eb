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

/** Constructing a formatter is slow on Hermes, and a list checks the same zone in every row. */
const validityByTimeZone = new Map<string, boolean>();

/**
 * Returns `timeZone`, or `undefined`, which `Intl` reads as the device's zone, if the device lacks
 * it. An older phone has no `Europe/Kyiv`, and `Intl` throws for an unknown name.
 */
export function getSupportedTimeZone(timeZone: string): string | undefined {
  const isValid = validityByTimeZone.get(timeZone) ?? isValidTimeZone(timeZone);
  validityByTimeZone.set(timeZone, isValid);
  return isValid ? timeZone : undefined;
}
