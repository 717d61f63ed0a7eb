import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useUnreadNotifications } from '@/hooks/notifications/useNotifications';
import { useInboxPreview } from '@/hooks/requirements/useInbox';
import { joinDetails } from '@/locales/format';

import { InboxEntryCard } from './InboxEntryCard';
import { RequirementSkeleton } from './RequirementSkeleton';

/** The inbox and the reply form show the whole text. */
const PREVIEW_LINE_COUNT = 3;

/** The "People are asking" section of My Store: the newest unanswered entry. */
export function InboxPreview(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const list = useInboxPreview();
  const unreadCount = useUnreadNotifications('inbox').length;
  const entry = list.items?.[0];

  return (
    <View className="gap-1">
      <SectionHeader title={t('requirements.inbox.homeTitle')}>
        <TextButton
          label={joinDetails(
            t('requirements.inbox.title'),
            unreadCount > 0 && t('requirements.newCount', { count: unreadCount }),
          )}
          tone={unreadCount > 0 ? 'accent' : 'muted'}
          onPress={() => router.push('/owner/inbox')}
        />
      </SectionHeader>
      {!list.items && (
        <QueryFallback query={list} skeleton={<RequirementSkeleton cardCount={1} />} />
      )}
      {entry && (
        <InboxEntryCard
          key={entry.id}
          entry={entry}
          isNew={false}
          maxLineCount={PREVIEW_LINE_COUNT}
        />
      )}
      {list.items?.length === 0 && (
        <Card className="flex-row items-center gap-3">
          <Icon icon={Inbox} tone="muted" />
          <Text tone="muted" className="flex-1">
            {t('requirements.inbox.homeEmpty')}
          </Text>
        </Card>
      )}
    </View>
  );
}
