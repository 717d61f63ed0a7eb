import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
}

/** The text of a row that ends in a control. */
export function RowLabel({ label, description }: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <Text className="font-geist-medium">{label}</Text>
      {description !== undefined && (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      )}
    </View>
  );
}
