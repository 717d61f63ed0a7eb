import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isPending?: boolean;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isPending,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <View className="gap-2">
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} isLoading={isPending} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
