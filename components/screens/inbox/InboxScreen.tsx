import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InboxEntryCard } from '@/components/requirements/InboxEntryCard';
import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { HiddenStoreNotice } from '@/components/stores/HiddenStoreNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getNotificationId } from '@/domain/notifications/notification';
import { INBOX_FILTERS, type InboxFilter } from '@/domain/requirements/inboxEntry';
import { useMarkReadOnFocus } from '@/hooks/notifications/useMarkRead';
import { useUnreadNotifications } from '@/hooks/notifications/useNotifications';
import { useInbox } from '@/hooks/requirements/useInbox';
import { useMyStore } from '@/hooks/stores/useMyStore';

interface InboxListProps {
  filter: InboxFilter;
  newNotificationIds: string[];
}

function InboxList({ filter, newNotificationIds }: InboxListProps): ReactElement {
  const { t } = useTranslation();
  const list = useInbox(filter);
  return (
    <PagedList
      query={list}
      items={list.items}
      skeleton={<RequirementSkeleton />}
      renderItem={(entry) => (
        <InboxEntryCard
          key={entry.id}
          entry={entry}
          isNew={newNotificationIds.includes(getNotificationId('requirement', entry.id))}
        />
      )}
      empty={
        <EmptyState
          icon={Inbox}
          title={t(`requirements.inbox.empty.${filter}.title`)}
          message={t(`requirements.inbox.empty.${filter}.message`)}
        />
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useMyStore();
  const [filter, setFilter] = useState<InboxFilter>('pending');
  const newNotificationIds = useMarkReadOnFocus(useUnreadNotifications('inbox'));

  return (
    <Screen>
      <ScreenHeader title={t('requirements.inbox.title')} />
      <View className="gap-3 px-4 pb-3 pt-1">
        <SegmentedControl
          options={INBOX_FILTERS.map((value) => ({
            value,
            label: t(`requirements.inbox.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
        <HiddenStoreNotice store={store} />
      </View>
      <InboxList key={filter} filter={filter} newNotificationIds={newNotificationIds} />
    </Screen>
  );
}
