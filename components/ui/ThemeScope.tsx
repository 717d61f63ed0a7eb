import { vars } from 'nativewind';
import { createContext, type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { type ColorScheme, type ColorToken, THEME_COLORS } from '@/constants/theme';

function createVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(THEME_COLORS[scheme]);
  return vars(Object.fromEntries(entries.map(([token, color]) => [`--color-${token}`, color])));
}

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') };

const SchemeContext = createContext<ColorScheme>('light');

/** A view whose descendants use the colours of `scheme`: the root, a tinted card or a video. */
export function ThemeScope({
  scheme,
  style,
  ...viewProps
}: ViewProps & { scheme: ColorScheme }): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View style={[VARIABLES[scheme], style]} {...viewProps} />
    </SchemeContext>
  );
}

export function useScopeScheme(): ColorScheme {
  return use(SchemeContext);
}

/** Returns the colour values, for props that take no class name. */
export function useThemeColors(): Record<ColorToken, string> {
  return THEME_COLORS[useScopeScheme()];
}
