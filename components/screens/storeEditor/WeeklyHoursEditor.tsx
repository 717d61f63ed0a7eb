import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WeeklyHours } from '@/domain/hours/weeklyHours';
import { findPeriodsError } from '@/domain/stores/dayHours';
import { formatWeekday } from '@/locales/formatHours';
import { formatDayHours } from '@/locales/formatStore';

import { DayHoursEditor } from './DayHoursEditor';

interface WeeklyHoursEditorProps {
  week: WeeklyHours;
  onChange: (week: WeeklyHours) => void;
}

/** A row for each day; one at a time expands into its editor. */
export function WeeklyHoursEditor({ week, onChange }: WeeklyHoursEditorProps): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  return (
    <ListGroup>
      {week.map((periods, dayIndex) => {
        const dayName = formatWeekday(dayIndex, 'long');
        const isExpanded = dayIndex === expandedIndex;
        return (
          <View key={dayName}>
            <Touchable
              label={dayName}
              accessibilityHint={formatDayHours(periods)}
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : dayIndex)}
              className="min-h-touch flex-row items-center gap-3 py-2"
            >
              <Text className="font-geist-medium">{dayName}</Text>
              <Text
                tone={findPeriodsError(periods) ? 'danger' : 'muted'}
                isNumeric
                className="flex-1 text-right"
              >
                {formatDayHours(periods)}
              </Text>
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
            </Touchable>
            {isExpanded && (
              <DayHoursEditor
                periods={periods}
                onChange={(nextPeriods) =>
                  onChange(week.map((day, index) => (index === dayIndex ? nextPeriods : day)))
                }
                onCopyToAllDays={() => {
                  onChange(week.map(() => periods));
                  setExpandedIndex(null);
                }}
              />
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}
