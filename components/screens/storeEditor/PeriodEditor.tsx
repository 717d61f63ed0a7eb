import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { useScopeScheme } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import type { OpeningPeriod } from '@/domain/hours/weeklyHours';
import { isOvernight } from '@/domain/stores/dayHours';
import { useServices } from '@/hooks/useServices';
import { formatMinuteOfDay } from '@/locales/formatHours';

const BOUNDS = ['openMinute', 'closeMinute'] as const;
type Bound = (typeof BOUNDS)[number];

/** The picker edits a moment in the device's zone; a fixed day keeps clock changes out of it. */
function convertToTimestamp(minuteOfDay: number): number {
  return new Date(2024, 0, 1, 0, minuteOfDay).getTime();
}

function convertToMinuteOfDay(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getHours() * 60 + date.getMinutes();
}

interface PeriodEditorProps {
  period: OpeningPeriod;
  onChange: (period: OpeningPeriod) => void;
  onRemove?: () => void;
}

export function PeriodEditor({ period, onChange, onRemove }: PeriodEditorProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const colorScheme = useScopeScheme();
  const [editedBound, setEditedBound] = useState<Bound | null>(null);
  const labels = {
    openMinute: t('stores.hours.opens'),
    closeMinute: t(isOvernight(period) ? 'stores.hours.closesNextDay' : 'stores.hours.closes'),
  };

  return (
    <>
      <View className="flex-row items-center gap-2">
        {BOUNDS.map((bound) => (
          <Touchable
            key={bound}
            label={`${labels[bound]} ${formatMinuteOfDay(period[bound])}`}
            aria-expanded={bound === editedBound}
            onPress={() => setEditedBound(bound === editedBound ? null : bound)}
            className={mergeClassNames(
              'min-h-button flex-1 justify-between self-stretch rounded-control border px-3 py-1.5',
              bound === editedBound ? 'border-foreground' : 'border-border',
            )}
          >
            <Text variant="caption" tone="muted">
              {labels[bound]}
            </Text>
            <Text variant="bodyStrong">{formatMinuteOfDay(period[bound])}</Text>
          </Touchable>
        ))}
        {onRemove && (
          <IconButton label={t('stores.hours.removePeriod')} icon={X} onPress={onRemove} />
        )}
      </View>
      {editedBound !== null && (
        <DateTimePicker
          key={editedBound}
          mode="time"
          value={convertToTimestamp(period[editedBound])}
          colorScheme={colorScheme}
          onChange={(value) => onChange({ ...period, [editedBound]: convertToMinuteOfDay(value) })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
