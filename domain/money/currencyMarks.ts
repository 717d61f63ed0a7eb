import { CURRENCIES } from '@/domain/stores/region';

const CURRENCY_NAMES =
  'rs|re|rupees?|रु|रू|रुपये|dollars?|euros?|kr|zł|kč|ft|lei|fr|rp|rm|r|tk|ksh|円|元|원';

/** A sign with an optional country prefix (`₹`, `US$`), an ISO 4217 code, or a common name. */
const MARK = `(?:[a-z]{0,3}\\p{Sc}|(?:${CURRENCIES.join('|')}|${CURRENCY_NAMES})(?!\\p{L})\\.?)`;

const PREFIX_PATTERN = new RegExp(`^${MARK}\\s*`, 'iu');
const SUFFIX_PATTERN = new RegExp(`\\s*${MARK}$`, 'iu');
/** The marks for "and no cents": `499/-`, `499/=` and `20,-`. */
const WHOLE_AMOUNT_PATTERN = /\s*(?:\/[-=]|[.,]-{1,2})$/;

/** Removes the currency before or after an amount, and leaves any other text. */
export function stripCurrency(text: string): string {
  return text
    .replace(PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(WHOLE_AMOUNT_PATTERN, '');
}
