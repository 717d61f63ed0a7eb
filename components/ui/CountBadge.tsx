import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

/** The unread count on a control. The control's own label announces it. */
export function CountBadge({
  count,
  className,
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text variant="label" tone="background" className="tracking-normal">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
