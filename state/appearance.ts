import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The theme override. It belongs to the device, so it survives sign-out. */
export const useAppearanceState = create<{ appearance: Appearance }>()(
  persist(() => ({ appearance: 'system' as Appearance }), {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceState.setState({ appearance });
}
