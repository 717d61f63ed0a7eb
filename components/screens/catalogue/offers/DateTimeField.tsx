import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { useScopeScheme } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useServices';
import { formatDate, formatTime } from '@/locales/format';
import type { DateTimeMode } from '@/services/dateTimePicker/types';

const DATE_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

interface DateTimeFieldProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
}

/** A date and a time, each of which opens the system's picker. */
export function DateTimeField({
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const colorScheme = useScopeScheme();
  const [openMode, setOpenMode] = useState<DateTimeMode | null>(null);
  const parts = [
    { mode: 'date', icon: Calendar, text: formatDate(value, DATE_FORMAT), className: 'flex-[3]' },
    { mode: 'time', icon: Clock, text: formatTime(value), className: 'flex-[2]' },
  ] as const;

  return (
    <Field {...fieldProps}>
      <View className="flex-row gap-2">
        {parts.map(({ mode, icon, text, className }) => (
          <Touchable
            key={mode}
            label={t(`catalogue.offers.${mode}Label`, { label: fieldProps.label, text })}
            aria-expanded={openMode === mode}
            onPress={() => {
              Keyboard.dismiss();
              setOpenMode(openMode === mode ? null : mode);
            }}
            className={mergeClassNames(
              'min-h-button flex-row items-center gap-2 rounded-control border border-border bg-surface px-3 py-1',
              openMode === mode && 'border-foreground',
              fieldProps.error !== undefined && 'border-danger',
              className,
            )}
          >
            <Icon icon={icon} size={18} tone="muted" />
            <Text isNumeric className="shrink">
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={value}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
