import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextInput } from '@/components/ui/TextInput';
import { formatWeeklyHours, parseWeeklyHours, WEEKDAYS } from '@/domain/hours/weeklyHours';
import { DEFAULT_PERIOD } from '@/domain/stores/dayHours';
import type { StoreForm } from '@/hooks/stores/useStoreForm';

import { WeeklyHoursEditor } from './WeeklyHoursEditor';

const MODES = ['none', 'weekly', 'text'] as const;
type Mode = (typeof MODES)[number];

const DEFAULT_HOURS: Record<Mode, string> = {
  none: '',
  weekly: formatWeeklyHours(WEEKDAYS.map(() => [DEFAULT_PERIOD])),
  text: '',
};

function getInitialMode(hours: string): Mode {
  if (hours === '') return 'none';
  return parseWeeklyHours(hours) ? 'weekly' : 'text';
}

/** Edits hours by the day or as free text. Switching modes keeps what each one held. */
export function HoursField({ form }: { form: StoreForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'hours' });
  const { value: hours, onChange } = field;
  const [mode, setMode] = useState(() => getInitialMode(hours));
  const [hoursByMode, setHoursByMode] = useState(DEFAULT_HOURS);
  const week = mode === 'weekly' ? parseWeeklyHours(hours) : null;

  function selectMode(nextMode: Mode): void {
    const nextHoursByMode = { ...hoursByMode, [mode]: hours };
    setHoursByMode(nextHoursByMode);
    setMode(nextMode);
    onChange(nextHoursByMode[nextMode]);
  }

  return (
    <Field
      label={t('stores.editor.fields.hours')}
      hint={t(`stores.hours.hints.${mode}`)}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`stores.hours.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {week && (
        <WeeklyHoursEditor
          week={week}
          onChange={(nextWeek) => onChange(formatWeeklyHours(nextWeek))}
        />
      )}
      {mode === 'text' && (
        <TextInput
          aria-label={t('stores.editor.fields.hours')}
          placeholder={t('stores.hours.textPlaceholder')}
          value={hours}
          onChangeText={onChange}
          multiline
          className="min-h-button rounded-control border border-border bg-surface px-4 py-3"
        />
      )}
    </Field>
  );
}
