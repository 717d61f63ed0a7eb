import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileButton } from '@/components/navigation/ProfileButton';
import { ActivityButton } from '@/components/notifications/ActivityButton';
import { OfflineHint } from '@/components/requirements/OfflineHint';
import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useUnreadNotifications } from '@/hooks/notifications/useNotifications';
import { useRequirements } from '@/hooks/requirements/useRequirements';

import { RequestCard } from './RequestCard';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const list = useRequirements();
  const unreadReplies = useUnreadNotifications('replies');

  const postButton = (
    <View className="gap-2 pb-3">
      <Button
        label={t('requirements.post')}
        icon={Plus}
        isDisabled={!isOnline}
        onPress={() => router.push('/request/new')}
      />
      {!isOnline && <OfflineHint />}
    </View>
  );

  function countUnreadReplies(requirementId: string): number {
    return unreadReplies.filter(
      (reply) => reply.kind === 'reply' && reply.requirementId === requirementId,
    ).length;
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
        <Heading variant="display" className="flex-1">
          {t('requirements.list.title')}
        </Heading>
        <ActivityButton />
        <ProfileButton />
      </View>
      <PagedList
        query={list}
        items={list.items}
        header={list.items?.length !== 0 && postButton}
        skeleton={<RequirementSkeleton />}
        renderItem={(requirement) => (
          <RequestCard requirement={requirement} unreadCount={countUnreadReplies(requirement.id)} />
        )}
        empty={
          <View className="pt-16">
            <EmptyState
              icon={MessageCircle}
              title={t('requirements.list.emptyTitle')}
              message={t('requirements.list.emptyMessage')}
            >
              {postButton}
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}
