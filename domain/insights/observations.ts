import { calculateSharePercent, type SpendingReport } from '@/domain/bills/spendingReport';
import type { Category } from '@/domain/stores/category';

export type Observation =
  | { kind: 'topCategory'; category: Category; sharePercent: number }
  | { kind: 'highestMonth'; monthKey: string; amount: number; currency: string }
  | { kind: 'topStore'; storeName: string; amount: number; currency: string };

/** What stands out in the report's main currency, for when there is no text from a model. */
export function computeObservations({ currencies, storeNames }: SpendingReport): Observation[] {
  const [spending] = currencies;
  if (!spending) return [];
  const { currency, total, byCategory, byStore } = spending;
  const [topCategory] = byCategory;
  const [topStore] = byStore;
  const [highestMonth, secondMonth] = spending.byMonth
    .filter((month) => month.billCount > 0)
    .sort((first, second) => second.total - first.total);

  const observations: Observation[] = [];
  if (topCategory && byCategory.length > 1) {
    const sharePercent = calculateSharePercent(topCategory.total, total);
    observations.push({ kind: 'topCategory', category: topCategory.key, sharePercent });
  }
  if (highestMonth && secondMonth) {
    const { monthKey, total: amount } = highestMonth;
    observations.push({ kind: 'highestMonth', monthKey, amount, currency });
  }
  if (topStore) {
    const storeName = storeNames.get(topStore.key) ?? '';
    observations.push({ kind: 'topStore', storeName, amount: topStore.total, currency });
  }
  return observations;
}
