import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_SOURCES } from '@/constants/fonts';
import { useAppQueryClient } from '@/hooks/core/useAppQueryClient';
import { useColorScheme } from '@/hooks/core/useColorScheme';
import { useSessionLifecycle } from '@/hooks/session/useSessionLifecycle';

import { AppStack } from './AppStack';
import { NavigationTheme } from './NavigationTheme';

void preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored session have loaded. */
export function RootLayout(): ReactElement | null {
  const scheme = useColorScheme();
  const queryClient = useAppQueryClient();
  const session = useSessionLifecycle(queryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeScope scheme={scheme} className="flex-1 bg-background">
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <NavigationTheme>
              <AppStack />
            </NavigationTheme>
            <ToastHost />
          </ThemeScope>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
