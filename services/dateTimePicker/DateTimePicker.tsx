import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import type { DateTimePickerProps } from './types';

/** Uses the imperative API, since the library's component reopens the dialog on each render. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      onValueChange(_event, date) {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function InlinePicker({ mode, value, colorScheme, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(value)}
      themeVariant={colorScheme}
      accentColor={THEME_COLORS[colorScheme].accent}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
