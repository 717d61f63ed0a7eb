import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useScopeScheme } from '@/components/ui/ThemeScope';
import { THEME_COLORS } from '@/constants/theme';

const THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
};

/** Colours the navigators' containers and the window, which show during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const theme = THEMES[useScopeScheme()];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
