import type { ReactElement } from 'react';

import { Card } from './Card';
import { Text } from './Text';

/** One figure in a row of tiles. Each is at least as wide as its figure. */
export function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card accessible className="grow px-2.5 py-3">
      <Text variant="heading" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}
