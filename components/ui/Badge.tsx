import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';

export const TINT_CLASSES = {
  muted: 'bg-subtle',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

export type TintTone = keyof typeof TINT_CLASSES;

interface BadgeProps {
  label: string;
  tone?: TintTone;
  className?: string;
}

export function Badge({ label, tone = 'muted', className }: BadgeProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'max-w-full shrink rounded-full px-2 py-0.5',
        TINT_CLASSES[tone],
        className,
      )}
    >
      <Text variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
