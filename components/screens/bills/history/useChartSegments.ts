import { useTranslation } from 'react-i18next';

import { useThemeColors } from '@/components/ui/ThemeScope';
import { CATEGORY_COLORS } from '@/constants/theme';
import { arrangeGroups } from '@/domain/bills/chartSeries';
import type { Spending } from '@/domain/bills/spendingReport';

export type Breakdown = 'byCategory' | 'byStore';

export interface ChartSegment {
  key: string;
  label: string;
  color: string;
  total: number;
}

/** One colour for each of the largest stores; the other stores share a segment. */
const STORE_COLORS = (
  ['food', 'electronics', 'fashion', 'home_essentials', 'specific_products'] as const
).map((category) => CATEGORY_COLORS[category].chart);

/** Returns the function that splits a month or the period in the same order and colours. */
export function useChartSegments(
  period: Spending,
  breakdown: Breakdown,
  storeNames: Map<string, string>,
): (spending: Spending) => ChartSegment[] {
  const { t } = useTranslation();
  const { muted } = useThemeColors();
  const series =
    breakdown === 'byCategory'
      ? period.byCategory.map(({ key }) => ({
          key,
          label: t(`categories.${key}`),
          color: CATEGORY_COLORS[key].chart,
        }))
      : period.byStore.slice(0, STORE_COLORS.length).map(({ key }, index) => ({
          key,
          label: storeNames.get(key),
          color: STORE_COLORS[index],
        }));
  const keys = series.map(({ key }) => key);

  return (spending) =>
    arrangeGroups(spending[breakdown], keys).map(({ key, total }) => {
      const { label = t('bills.chart.otherStores'), color = muted } =
        series[keys.indexOf(key)] ?? {};
      return { key, total, label, color };
    });
}
