import type { ColorScheme } from '@/constants/theme';

export type DateTimeMode = 'date' | 'time';

/** The picker is open while it is mounted: inline on iOS, and as a dialog on Android. */
export interface DateTimePickerProps {
  mode: DateTimeMode;
  /** Epoch milliseconds. The part that `mode` does not edit is kept. */
  value: number;
  colorScheme: ColorScheme;
  onChange: (value: number) => void;
  /** Asks the parent to unmount the picker. */
  onClose: () => void;
}
