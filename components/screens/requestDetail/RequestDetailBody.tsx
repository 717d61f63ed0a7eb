import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getNotificationId } from '@/domain/notifications/notification';
import { REPLY_ORDERS, type ReplyOrder } from '@/domain/requirements/replyComparison';
import { isRequirementActive, type Requirement } from '@/domain/requirements/requirement';
import { useNow } from '@/hooks/core/useNow';
import { useMarkReadOnFocus } from '@/hooks/notifications/useMarkRead';
import { useUnreadReplies } from '@/hooks/notifications/useNotifications';
import { useReplies, useReplyCount } from '@/hooks/requirements/useReplies';

import { NoReplies } from './NoReplies';
import { ReplyCard } from './ReplyCard';
import { RequestActions } from './RequestActions';
import { RequestSummary } from './RequestSummary';

export function RequestDetailBody({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation();
  const now = useNow([requirement.expiresAt]);
  const [order, setOrder] = useState<ReplyOrder>('price');
  const replies = useReplies(requirement, order);
  const newNotificationIds = useMarkReadOnFocus(useUnreadReplies(requirement.id));
  const totalCount = useReplyCount(requirement);
  const shownCount = replies.items?.length ?? 0;
  const isActive = isRequirementActive(requirement, now);

  function loadOlderReplies(): void {
    if (replies.hasNextPage) void replies.fetchNextPage();
  }

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <RequestSummary requirement={requirement} now={now} />
      {shownCount > 0 && (
        <SectionHeader
          title={t('requirements.replyCount', {
            count: replies.isPartial ? totalCount : shownCount,
          })}
          className="flex-wrap content-center gap-x-6"
        >
          {shownCount > 1 && (
            <SegmentedControl
              options={REPLY_ORDERS.map((value) => ({
                value,
                label: t(`requirements.detail.orders.${value}`),
              }))}
              value={order}
              onChange={setOrder}
              className="grow"
            />
          )}
        </SectionHeader>
      )}
      {replies.items && replies.isPartial && (
        <Notice
          icon={Clock}
          tone="muted"
          message={t('requirements.detail.partial', { count: shownCount })}
          action={{ label: t('requirements.detail.showOlder'), onPress: loadOlderReplies }}
        />
      )}
    </View>
  );

  return (
    <>
      <PagedList
        query={replies}
        items={replies.items}
        header={header}
        skeleton={<RequirementSkeleton cardCount={2} />}
        renderItem={(reply) => (
          <ReplyCard
            reply={reply}
            isNew={newNotificationIds.includes(getNotificationId('reply', reply.id))}
            now={now}
          />
        )}
        empty={<NoReplies requirement={requirement} isActive={isActive} />}
      />
      <RequestActions requirement={requirement} isActive={isActive} />
    </>
  );
}
