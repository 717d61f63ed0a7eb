import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { OpeningPeriod } from '@/domain/hours/weeklyHours';
import {
  ALL_DAY_PERIOD,
  appendPeriod,
  DEFAULT_PERIOD,
  findPeriodsError,
  isAllDay,
  MAX_PERIODS_PER_DAY,
} from '@/domain/stores/dayHours';
import { getReasonMessage } from '@/locales/errorMessages';

import { PeriodEditor } from './PeriodEditor';

const DAY_STATES = ['open', 'allDay', 'closed'] as const;
type DayState = (typeof DAY_STATES)[number];

function getDayState(periods: OpeningPeriod[]): DayState {
  if (periods.length === 0) return 'closed';
  return periods.some(isAllDay) ? 'allDay' : 'open';
}

interface DayHoursEditorProps {
  periods: OpeningPeriod[];
  onChange: (periods: OpeningPeriod[]) => void;
  onCopyToAllDays: () => void;
}

export function DayHoursEditor(props: DayHoursEditorProps): ReactElement {
  const { periods, onChange, onCopyToAllDays } = props;
  const { t } = useTranslation();
  const [lastOpenPeriods, setLastOpenPeriods] = useState([DEFAULT_PERIOD]);
  const dayState = getDayState(periods);
  const errorReason = findPeriodsError(periods);
  const errorText = errorReason === null ? undefined : getReasonMessage(errorReason);
  useAnnouncement(errorText);

  function selectDayState(nextState: DayState): void {
    const open = dayState === 'open' ? periods : lastOpenPeriods;
    setLastOpenPeriods(open);
    onChange({ open, allDay: [ALL_DAY_PERIOD], closed: [] }[nextState]);
  }

  function removePeriod(periodIndex: number): void {
    onChange(periods.filter((_period, index) => index !== periodIndex));
  }

  return (
    <View className="gap-2 pb-2">
      <SegmentedControl
        options={DAY_STATES.map((value) => ({ value, label: t(`stores.hours.states.${value}`) }))}
        value={dayState}
        onChange={selectDayState}
      />
      {dayState === 'open' &&
        periods.map((period, periodIndex) => (
          <PeriodEditor
            key={`${periodIndex}/${periods.length}`}
            period={period}
            onChange={(nextPeriod) =>
              onChange(periods.map((other, index) => (index === periodIndex ? nextPeriod : other)))
            }
            onRemove={periods.length > 1 ? () => removePeriod(periodIndex) : undefined}
          />
        ))}
      {errorReason !== null && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText}
        </Text>
      )}
      <ChipGroup>
        {dayState === 'open' && periods.length < MAX_PERIODS_PER_DAY && (
          <Chip
            label={t('stores.hours.addPeriod')}
            icon={Plus}
            onPress={() => onChange(appendPeriod(periods))}
          />
        )}
        {errorReason === null && (
          <Chip label={t('stores.hours.copyToAll')} icon={Copy} onPress={onCopyToAllDays} />
        )}
      </ChipGroup>
    </View>
  );
}
