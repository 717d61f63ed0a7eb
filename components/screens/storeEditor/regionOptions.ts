import type { Locality } from '@/domain/localities/locality';
import { searchLocalities } from '@/domain/localities/searchLocalities';
import { CURRENCIES, getTimeZone, isValidTimeZone } from '@/domain/stores/region';
import { formatDate } from '@/locales/format';
import { formatCurrencyName, formatTimeZone } from '@/locales/formatStore';
import { i18n } from '@/locales/i18n';

import type { Option } from './OptionSearchRow';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'INR'];

/** Matches by code, then by name. Empty `text` gives `suggestions` and common currencies. */
export function findCurrencyOptions(text: string, suggestions: string[]): Option[] {
  const matches =
    text === ''
      ? [...suggestions, ...COMMON_CURRENCIES]
      : [
          ...CURRENCIES.filter((code) => code.startsWith(text.toUpperCase())),
          ...CURRENCIES.filter((code) =>
            formatCurrencyName(code).toLowerCase().includes(text.toLowerCase()),
          ),
        ];
  return [...new Set(matches)].map((code) => ({
    value: code,
    label: code,
    description: formatCurrencyName(code),
  }));
}

/** Returns the zones of the localities that match `text`, which may be a zone's own name. */
export function findTimeZoneOptions(
  localities: Locality[],
  text: string,
  suggestions: string[],
): Option[] {
  const cityName = text.slice(text.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const matches =
    text === '' ? suggestions : searchLocalities(localities, cityName).map(getTimeZone);
  return [...new Set(matches)].filter(isValidTimeZone).map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: i18n.t('stores.editor.timeNow', {
      time: formatDate(Date.now(), { hour: 'numeric', minute: '2-digit', timeZone }),
    }),
  }));
}
