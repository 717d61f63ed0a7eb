import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Fills the width in a column, and fits its labels in a row. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      className={mergeClassNames('flex-row rounded-full bg-subtle px-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'foreground' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch min-w-touch shrink grow py-1"
          >
            <View
              className={mergeClassNames(
                'grow flex-row items-center justify-center gap-1.5 rounded-full border px-2.5',
                isSelected ? 'border-border bg-raised' : 'border-subtle',
              )}
            >
              {option.icon && <Icon icon={option.icon} size={15} tone={tone} />}
              <Text variant="captionStrong" tone={tone} className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
