import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VerticalPagerProps } from '@/services/pager/types';

/** A paging scroll view whose pages are as high as the window. */
export function VerticalPagerStandIn({
  label,
  pageCount,
  initialIndex,
  renderPage,
  onIndexChange,
}: VerticalPagerProps): ReactElement {
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialOffset] = useState(initialIndex * height);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      aria-label={label}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.y / height))
      }
      style={StyleSheet.absoluteFill}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={{ height }}>
          {renderPage(index)}
        </View>
      ))}
    </ScrollView>
  );
}
