import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <Card className="py-0">
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-border' : 'border-t-0'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
