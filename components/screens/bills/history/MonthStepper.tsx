import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { formatMonthKey } from '@/locales/formatBills';

interface MonthStepperProps {
  monthKeys: string[];
  selectedMonthKey: string;
  onSelectMonth: (monthKey: string | null) => void;
}

/** Moves or clears the chart's selection with full-size targets, which narrow bars are not. */
export function MonthStepper(props: MonthStepperProps): ReactElement {
  const { monthKeys, selectedMonthKey, onSelectMonth } = props;
  const { t } = useTranslation();
  const index = monthKeys.indexOf(selectedMonthKey);
  const previousKey = monthKeys[index - 1] ?? null;
  const nextKey = monthKeys[index + 1] ?? null;

  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        label={t('bills.chart.previousMonth')}
        icon={ChevronLeft}
        disabled={previousKey === null}
        onPress={() => onSelectMonth(previousKey)}
      />
      <View className="shrink">
        <Chip
          label={formatMonthKey(selectedMonthKey, { month: 'short', year: 'numeric' })}
          accessibilityLabel={t('bills.chart.showAllMonths')}
          trailingIcon={X}
          onPress={() => onSelectMonth(null)}
        />
      </View>
      <IconButton
        label={t('bills.chart.nextMonth')}
        icon={ChevronRight}
        disabled={nextKey === null}
        onPress={() => onSelectMonth(nextKey)}
      />
    </View>
  );
}
