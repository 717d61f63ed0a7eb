import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/session/useAuth';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow label={t('profile.signOut')} icon={LogOut} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOutConfirm')}
          isPending={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
