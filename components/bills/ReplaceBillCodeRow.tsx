import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useReplaceBillCode } from '@/hooks/bills/useReplaceBillCode';
import { showToast } from '@/hooks/core/useToast';
import { useProfile } from '@/hooks/users/useProfile';

export function ReplaceBillCodeRow(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const replaceCode = useReplaceBillCode();
  // The profile's listener can deliver the new code while the sheet still asks about the old one.
  const [codeToReplace, setCodeToReplace] = useState<string | null>(null);

  function confirmReplacement(): void {
    replaceCode.mutate(undefined, {
      onSuccess({ billCode }) {
        setCodeToReplace(null);
        showToast(t('bills.replaceCode.done', { code: billCode }));
      },
    });
  }

  return (
    <>
      <ListRow
        label={t('bills.replaceCode.action')}
        icon={RefreshCw}
        onPress={() => setCodeToReplace(profile.billCode)}
      />
      {codeToReplace !== null && (
        <ConfirmSheet
          title={t('bills.replaceCode.title')}
          message={t('bills.replaceCode.message', { code: codeToReplace })}
          confirmLabel={t('bills.replaceCode.confirm')}
          isPending={replaceCode.isPending}
          onConfirm={confirmReplacement}
          onClose={() => setCodeToReplace(null)}
        />
      )}
    </>
  );
}
