import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  className?: string;
}

/** A screen's scrolling content, with the page margin, clear of the tab bar. */
export function ScrollBody({ children, onRefresh, className }: ScrollBodyProps): ReactElement {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className={mergeClassNames('grow gap-3 px-4 pt-1', className)}>{children}</View>
    </ScrollView>
  );
}
