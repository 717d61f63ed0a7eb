import { formatMoney } from '@/locales/format';
import { i18n } from '@/locales/i18n';

/** A price as its owner sees it. Shoppers get other wording for a missing one. */
export function formatOwnPrice(price: number | null, currency: string): string {
  return price === null ? i18n.t('catalogue.products.noPrice') : formatMoney(price, currency);
}
