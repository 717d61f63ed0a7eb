import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { TextInput } from '@/components/ui/TextInput';
import type { DateTimePickerProps } from '@/services/dateTimePicker/types';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text input in place of the system's picker. Its label is the pattern that it accepts. */
export function DateTimePickerStandIn({
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  function handleText(text: string): void {
    const date = mode === 'date' ? text : format(value, PATTERNS.date);
    const time = mode === 'time' ? text : format(value, PATTERNS.time);
    const parsedDate = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
    if (text.length === PATTERNS[mode].length && isValid(parsedDate)) {
      onChange(parsedDate.getTime());
    }
  }

  return (
    <TextInput
      autoFocus
      aria-label={PATTERNS[mode]}
      defaultValue={format(value, PATTERNS[mode])}
      onChangeText={handleText}
      onSubmitEditing={onClose}
      className="min-h-button rounded-control bg-subtle px-4"
    />
  );
}
