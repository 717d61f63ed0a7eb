import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';

export function ClearDraftButton({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label={t('bills.create.clear')}
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('bills.create.clearTitle')}
          message={t('bills.create.clearMessage')}
          confirmLabel={t('common.clear')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => {
            setIsConfirming(false);
            onClear();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
