import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { type ComponentType, type ReactElement, type Ref, use } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { IsInSheetContext } from './Sheet';
import { useThemeColors } from './ThemeScope';

export type TextInputProps = NativeProps & { ref?: Ref<NativeTextInput> };

// A sheet moves above the keyboard only for its own input component.
const SheetTextInput = cssInterop(BottomSheetTextInput as ComponentType<TextInputProps>, {
  className: 'style',
});

/** A borderless input in the app's type and colours. */
export function TextInput({ className, style, ...inputProps }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const Input = use(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      // iOS derives the cursor and a translucent highlight from this; Android draws it as it is.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors['accent-tint']}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      // With a line height, iOS wraps a single-line input's long text out of view.
      style={[!inputProps.multiline && { lineHeight: undefined }, style]}
      className={mergeClassNames('font-geist text-body text-foreground outline-none', className)}
      {...inputProps}
    />
  );
}
