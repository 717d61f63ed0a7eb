import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** The current value or a count, shown at the end. */
  value?: string;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  icon,
  onPress,
  value,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const tone = isDestructive ? 'danger' : 'foreground';
  return (
    <Touchable
      label={label}
      accessibilityHint={value}
      onPress={() => onPress()}
      className="min-h-button flex-row items-center gap-3 py-2"
    >
      <Icon icon={icon} tone={tone} />
      <Text tone={tone} className="shrink font-geist-medium">
        {label}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1 text-right">
        {value}
      </Text>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}
