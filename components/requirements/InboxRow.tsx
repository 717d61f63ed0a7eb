import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useUnreadNotifications } from '@/hooks/notifications/useNotifications';

export function InboxRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const unreadCount = useUnreadNotifications('inbox').length;
  return (
    <ListRow
      label={t('requirements.inbox.title')}
      icon={Inbox}
      value={unreadCount > 0 ? t('requirements.newCount', { count: unreadCount }) : undefined}
      onPress={() => router.push('/owner/inbox')}
    />
  );
}
