import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useNow } from '@/hooks/core/useNow';
import { useMarkAllRead } from '@/hooks/notifications/useMarkRead';
import { useNotifications, useUnreadCount } from '@/hooks/notifications/useNotifications';

import { NotificationCard } from './NotificationCard';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const isOnline = useIsOnline();
  const list = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();

  return (
    <Screen>
      <ScreenHeader title={t('activity.title')}>
        {unreadCount > 0 && (
          <IconButton
            label={t('activity.markAllRead')}
            icon={CheckCheck}
            disabled={!isOnline || markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        )}
      </ScreenHeader>
      <PagedList
        query={list}
        items={list.items}
        renderItem={(notification) => <NotificationCard notification={notification} now={now} />}
        empty={
          <View className="pt-16">
            <EmptyState
              icon={Bell}
              title={t('activity.emptyTitle')}
              message={t('activity.emptyMessage')}
            >
              <Button
                label={t('requirements.post')}
                isDisabled={!isOnline}
                onPress={() => router.push('/request/new')}
              />
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}
