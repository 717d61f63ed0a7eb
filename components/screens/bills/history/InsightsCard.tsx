import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { SpendingReport } from '@/domain/bills/spendingReport';
import { INSIGHT_MIN_BILL_COUNT } from '@/domain/insights/insight';
import { computeObservations } from '@/domain/insights/observations';
import { useInsight } from '@/hooks/bills/useInsight';
import { formatInsightText, formatObservation } from '@/locales/formatInsights';

/** The model's text, labelled as such, or else observations computed from the same totals. */
export function InsightsCard({ report }: { report: SpendingReport }): ReactElement {
  const { t } = useTranslation();
  const { data: insight, isLoading } = useInsight(report);

  function getText(): string {
    if (report.billCount < INSIGHT_MIN_BILL_COUNT) return t('bills.insights.tooFewBills');
    if (insight) return formatInsightText(insight.text);
    return computeObservations(report).map(formatObservation).join(' ');
  }

  return (
    <View className="gap-2 rounded-card bg-accent-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={insight ? Sparkles : Lightbulb} size={16} tone="accent" />
        <Text role="heading" variant="label" tone="accent" className="flex-1">
          {t('bills.insights.title')}
        </Text>
        {insight && (
          <Text variant="caption" tone="accent">
            {t('bills.insights.writtenByAi')}
          </Text>
        )}
      </View>
      {isLoading ? (
        <SkeletonGroup className="gap-2.5 py-1 opacity-20">
          <Skeleton className="h-3 bg-accent" />
          <Skeleton className="h-3 bg-accent" />
          <Skeleton className="h-3 w-3/5 bg-accent" />
        </SkeletonGroup>
      ) : (
        <Text variant="quote">{getText()}</Text>
      )}
    </View>
  );
}
