import { formatNumber } from './format';
import { i18n } from './i18n';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IN' }] }));

it("groups digits for the device's region", () => {
  expect(formatNumber(1_234_567)).toBe('12,34,567');
});

it("groups the digits of a number in a sentence for the device's region", () => {
  expect(i18n.t('refusals.bill_total_too_large', { amount: 1_234_567 })).toContain('12,34,567');
});
