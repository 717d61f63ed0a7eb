import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useOpenStatusText } from '@/hooks/hours/useOpenStatusText';

interface OpenStatusProps extends Pick<TextProps, 'className' | 'numberOfLines'> {
  hours: string;
  timeZone: string;
  variant?: 'caption' | 'body';
}

/** "Open until 9 pm" or "Closed · opens 9 am"; nothing for hours that cannot be interpreted. */
export function OpenStatus({
  hours,
  timeZone,
  variant = 'caption',
  ...textProps
}: OpenStatusProps): ReactElement | null {
  const status = useOpenStatusText(hours, timeZone);
  if (!status) return null;

  return (
    <Text variant={variant} tone={variant === 'body' ? 'foreground' : 'muted'} {...textProps}>
      <Text variant={`${variant}Strong`} tone={status.isOpen ? 'success' : 'danger'}>
        {status.state}
      </Text>
      {status.detail}
    </Text>
  );
}
