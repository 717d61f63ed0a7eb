import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useThemeColors } from '@/components/ui/ThemeScope';

/** A stack whose screens draw their own headers. */
export function AppStack(): ReactElement {
  const backgroundColor = useThemeColors().background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}
