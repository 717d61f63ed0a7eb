import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme as useSystemColorScheme } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { useAppearanceState } from '@/state/appearance';

/** Returns the app's colour scheme, and applies it to native parts such as the keyboard. */
export function useColorScheme(): ColorScheme {
  const appearance = useAppearanceState((state) => state.appearance);
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => colorScheme.set(appearance), [appearance]);

  return appearance === 'system' ? systemScheme : appearance;
}
