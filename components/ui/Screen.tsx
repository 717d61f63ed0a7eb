import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  /** When the data on screen was loaded; the Offline banner names it. */
  dataUpdatedAt?: number;
}

/** The page: its background, the status bar's inset and the Offline banner. */
export function Screen({ children, dataUpdatedAt }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      {children}
    </View>
  );
}
