import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { type ComponentType, type ReactElement, type Ref, use } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { IsInSheetContext } from './Sheet';
import { useThemeColors } from './ThemeScope';

export type TextInputProps = NativeProps & { ref?: Ref<NativeTextInput> };

// A sheet moves above the keyboard only for its own input component.
const SheetTextInput = cssInterop(BottomSheetTextInput as ComponentType<TextInputProps>, {
  className: 'style',
});

/** A borderless input in the app's type and colours. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const Input = use(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      className={mergeClassNames('font-geist text-body text-foreground outline-none', className)}
      {...inputProps}
    />
  );
}
