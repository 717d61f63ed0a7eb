import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a `ListGroup`. */
export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-button flex-row items-center gap-3 py-2"
    >
      <View className="flex-1">
        <Text className="font-geist-medium">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}
