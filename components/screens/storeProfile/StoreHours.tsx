import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenStatus } from '@/components/stores/OpenStatus';
import { WeeklyHoursTable } from '@/components/stores/WeeklyHoursTable';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getLocalTime } from '@/domain/hours/localTime';
import { parseWeeklyHours } from '@/domain/hours/weeklyHours';
import type { Store } from '@/domain/stores/store';
import { useNow } from '@/hooks/core/useNow';
import { useOpenStatusText } from '@/hooks/hours/useOpenStatusText';

const ROW_CLASSES = 'min-h-touch flex-row items-center gap-2';

/** Open or closed, expanding to the week. Hours in free text show as written. */
export function StoreHours({ hours, timeZone }: Pick<Store, 'hours' | 'timeZone'>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const localTime = getLocalTime(timeZone, new Date(useNow()));
  const status = useOpenStatusText(hours, timeZone);
  const week = parseWeeklyHours(hours);

  if (!week || !status) {
    return (
      <View className={ROW_CLASSES}>
        <Icon icon={Clock} size={18} />
        <Text tone={hours ? 'foreground' : 'muted'} className="flex-1">
          {hours || t('stores.noHours')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Touchable
        label={t('stores.weeklyHours', { status: status.state + status.detail })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={ROW_CLASSES}
      >
        <Icon icon={Clock} size={18} />
        <OpenStatus hours={hours} timeZone={timeZone} variant="body" className="flex-1" />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
      </Touchable>
      {isExpanded && (
        <Card>
          <WeeklyHoursTable week={week} todayIndex={localTime?.dayIndex} />
        </Card>
      )}
    </>
  );
}
