import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { applyBillCodeInput, BILL_CODE_LENGTH, isBillCode } from '@/domain/users/billCode';

const POSITIONS = Array.from({ length: BILL_CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box for each character, under a single input, so that pasting and deleting work as usual. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activePosition = isFocused ? Math.min(code.length, BILL_CODE_LENGTH - 1) : null;

  function changeText(text: string): void {
    const newCode = applyBillCodeInput(code, text);
    onChange(newCode);
    if (isBillCode(newCode)) Keyboard.dismiss();
  }

  return (
    <View className="flex-1">
      <View aria-hidden className="flex-row gap-1.5">
        {POSITIONS.map((position) => (
          <View
            key={position}
            className={mergeClassNames(
              'min-h-button flex-1 items-center justify-center rounded-control border border-border bg-surface',
              isInvalid && 'border-danger',
              position === activePosition && 'border-foreground',
            )}
          >
            <Text variant="heading">{code[position]}</Text>
          </View>
        ))}
      </View>
      {/* iOS delivers no touches to a view that is fully transparent. */}
      <TextInput
        aria-label={label}
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        returnKeyType="done"
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
