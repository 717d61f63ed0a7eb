import { selectionAsync } from 'expo-haptics';

/** Gives the feedback for a toggle. A device without a vibrator rejects, which is harmless. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}
