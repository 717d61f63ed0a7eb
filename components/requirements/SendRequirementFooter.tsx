import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useProfile } from '@/hooks/users/useProfile';

import { OfflineHint } from './OfflineHint';

/** The primary action of a store's profile. Its own owner does not get it. */
export function SendRequirementFooter({ storeId }: { storeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const profile = useProfile();
  if (profile.storeId === storeId || profile.blockedStoreIds.includes(storeId)) return null;

  return (
    <ScreenFooter>
      {!isOnline && <OfflineHint />}
      <Button
        label={t('requirements.sendToStore')}
        icon={isNarrow ? undefined : MessageCircle}
        isDisabled={!isOnline}
        onPress={() => router.push({ pathname: '/request/new', params: { storeId } })}
        className="px-2"
      />
    </ScreenFooter>
  );
}
