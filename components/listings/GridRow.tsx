import type { ReactElement } from 'react';
import { View } from 'react-native';

interface GridRowProps {
  columnCount: number;
  /** With fewer than `columnCount`, the last columns stay empty. */
  cells: ReactElement[];
}

export function GridRow({ columnCount, cells }: GridRowProps): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}
