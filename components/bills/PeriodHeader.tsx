import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface PeriodHeaderProps {
  title: string;
  /** `undefined` until the period's summary has loaded. */
  totalText: string | undefined;
}

/** The name of a month or day above its bills, with the total of all of them. */
export function PeriodHeader({ title, totalText }: PeriodHeaderProps): ReactElement {
  return (
    <View
      accessible
      role="heading"
      className="min-h-touch flex-row items-center justify-between gap-3 pt-2"
    >
      <Text variant="label" tone="muted" className="shrink">
        {title}
      </Text>
      <Text variant="bodyStrong" isNumeric className="shrink text-right">
        {totalText}
      </Text>
    </View>
  );
}
