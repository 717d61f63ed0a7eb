import { type ReactElement, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { mergeClassNames } from './mergeClassNames';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps<Values extends FieldValues, Output> = Omit<FieldProps, 'error'> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'ref'> & {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
  };

/** A labelled input for one string field of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClassNames(
          'min-h-button rounded-control border border-border bg-surface px-4 py-3',
          inputProps.multiline && 'min-h-28',
          isFocused && 'border-foreground',
          fieldState.invalid && 'border-danger',
          className,
        )}
        {...inputProps}
      />
    </Field>
  );
}
