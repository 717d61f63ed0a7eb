import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';

/** Holds the screen's primary action above the home bar. */
export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom: Math.max(bottom, PAGE_MARGIN) }}
      {...viewProps}
    />
  );
}
