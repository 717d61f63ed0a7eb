import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        label={t('account.delete')}
        icon={Trash}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
