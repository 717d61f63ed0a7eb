import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';

/** The bell in a tab's header. */
export function ActivityButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      label={t('activity.title')}
      icon={Bell}
      unreadCount={unreadCount}
      onPress={() => router.push('/activity')}
    />
  );
}
