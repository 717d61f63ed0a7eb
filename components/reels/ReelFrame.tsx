import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { VIDEO_SCRIM_COLORS } from '@/constants/videoColors';

const SCRIM_HEIGHT = 130;

interface ReelFrameProps {
  /** The title and the controls that float at the top. */
  header: ReactNode;
  children: ReactNode;
}

/** A screen for full-screen video: dark in both schemes, with a light status bar. */
export function ReelFrame({ header, children }: ReelFrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-background">{children}</View>
      <View
        className="pointer-events-none absolute inset-x-0 top-0 opacity-60"
        style={{ height: top + SCRIM_HEIGHT }}
      >
        <LinearGradient
          colors={VIDEO_SCRIM_COLORS}
          start={{ x: 0, y: 1 }}
          end={{ x: 0, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="absolute inset-x-0" style={{ top }}>
        <View className="flex-row items-center gap-2 px-4 py-2">{header}</View>
        <OfflineBanner />
      </View>
    </ThemeScope>
  );
}
