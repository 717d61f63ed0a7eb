import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';

/** Returns the space that keeps content clear of the floating tab bar, or of the home bar. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return (tabBarHeight ?? bottom) + PAGE_MARGIN;
}
