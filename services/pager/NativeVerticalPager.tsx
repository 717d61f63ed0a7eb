import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { VerticalPagerProps } from './types';

export function NativeVerticalPager({
  label,
  pageCount,
  initialIndex,
  renderPage,
  onIndexChange,
}: VerticalPagerProps): ReactElement {
  // iOS rebuilds the pager when its number of children changes, which would cut a swipe short.
  const [countDuringSwipe, setCountDuringSwipe] = useState<number | null>(null);
  const childCount = countDuringSwipe ?? pageCount;

  return (
    <PagerView
      aria-label={label}
      orientation="vertical"
      initialPage={initialIndex}
      offscreenPageLimit={1}
      onPageSelected={({ nativeEvent }) => onIndexChange(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) =>
        setCountDuringSwipe(nativeEvent.pageScrollState === 'idle' ? null : childCount)
      }
      style={StyleSheet.absoluteFill}
    >
      {Array.from({ length: childCount }, (_, index) => (
        <View key={index}>{renderPage(index)}</View>
      ))}
    </PagerView>
  );
}
