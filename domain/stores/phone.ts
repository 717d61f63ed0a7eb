import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/**
 * Returns the number in E.164 form, or `null` if it is not valid. A number without a calling
 * code is read as a national number of `countryCode`.
 */
export function parsePhone(text: string, countryCode?: string): string | null {
  const defaultCountry = countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
  const phone = parsePhoneNumberFromString(text, { defaultCountry });
  return phone?.isValid() ? phone.number : null;
}

/** Formats `+919876543210` as `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
