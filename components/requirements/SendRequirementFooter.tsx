import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useProfile } from '@/hooks/users/useProfile';

import { OfflineHint } from './OfflineHint';

/** The primary action of a store's profile. Its own owner does not get it. */
export function SendRequirementFooter({ storeId }: { storeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const profile = useProfile();
  if (profile.storeId === storeId || profile.blockedStoreIds.includes(storeId)) return null;

  return (
    <ScreenFooter>
      {!isOnline && <OfflineHint />}
      <Button
        label={t('requirements.sendToStore')}
        isDisabled={!isOnline}
        onPress={() => router.push({ pathname: '/request/new', params: { storeId } })}
        className="px-2"
      />
    </ScreenFooter>
  );
}
