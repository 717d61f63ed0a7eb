import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above any input, and its hint or error below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const errorText =
    error === undefined ? undefined : t('validation.fieldError', { field: label, cause: error });
  useAnnouncement(errorText);
  return (
    <View className="gap-2">
      <Text variant="label" tone="muted">
        {isOptional ? t('common.optionalField', { label }) : label}
      </Text>
      {children}
      {errorText !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
