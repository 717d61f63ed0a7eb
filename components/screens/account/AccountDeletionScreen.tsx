import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Spinner } from '@/components/ui/Spinner';
import { showToast } from '@/hooks/core/useToast';
import { useSignOut } from '@/hooks/session/useAuth';

/** Replaces the app while the server deletes the account, and signs out once `isComplete`. */
export function AccountDeletionScreen({ isComplete }: { isComplete: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate: signOut, isPending } = useSignOut();

  useEffect(() => {
    if (!isComplete) return;
    showToast(t('account.deleted'));
    signOut();
  }, [isComplete, signOut, t]);

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={UserRoundX}
          title={t('account.deletingTitle')}
          message={t('account.deletingMessage')}
        >
          <View className="pb-4">
            <Spinner />
          </View>
          <Button
            label={t('account.signOutNow')}
            variant="secondary"
            onPress={() => signOut()}
            isDisabled={isPending}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
