import type { ReactElement } from 'react';

import { Card } from './Card';
import { Text } from './Text';

/** One figure in a row of tiles of equal width. */
export function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card accessible className="flex-1 p-3">
      <Text variant="heading" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}
