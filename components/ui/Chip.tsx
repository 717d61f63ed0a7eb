import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omitted for a chip that is an action, not a choice. */
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'background' : 'foreground';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-touch max-w-72 justify-center"
    >
      <View
        className={mergeClassNames(
          'min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1',
          isSelected ? 'bg-foreground' : 'bg-subtle',
        )}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text tone={tone} numberOfLines={1} className="shrink font-geist-medium">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. Its parent has no horizontal padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap onto several lines, for a form or a sheet. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
