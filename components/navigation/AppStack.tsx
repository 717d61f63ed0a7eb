import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A stack whose screens draw their own headers. */
export function AppStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
