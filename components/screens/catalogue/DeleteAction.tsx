import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/core/useIsOnline';

interface DeleteActionProps {
  label: string;
  /** The name of what is deleted. */
  title: string;
  onConfirm: () => void;
  isPending: boolean;
}

/** An editor's delete button and its confirmation. */
export function DeleteAction({
  label,
  title,
  onConfirm,
  isPending,
}: DeleteActionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label={label}
        icon={Trash}
        tone="danger"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('catalogue.deleteTitle', { title })}
          message={t('catalogue.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
          isPending={isPending}
        />
      )}
    </>
  );
}
