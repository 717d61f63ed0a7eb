import {
  getNotificationsQuery,
  getUnreadQuery,
  getUnreadRepliesQuery,
  type NotificationGroup,
} from '@/api/notifications/notifications';
import type { Notification } from '@/domain/notifications/notification';
import { type LiveList, useLiveList } from '@/hooks/core/useLiveList';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useContentFilter, useIsRequirementReported } from '@/hooks/moderation/useContentFilter';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

/** Leaves out what the user has blocked or reported. A bill is a record, so it always stays. */
function useNotificationFilter(): (notification: Notification) => boolean {
  const isReported = useIsRequirementReported();
  const isAllowed = useContentFilter();
  return (notification) => {
    if (notification.kind === 'reply') return isAllowed(notification.storeId);
    return notification.kind !== 'requirement' || !isReported(notification.requirementId);
  };
}

export function useNotifications(): LiveList<Notification> {
  const backend = useBackend();
  const { id } = useProfile();
  const isVisible = useNotificationFilter();
  const list = useLiveList((maxCount) => getNotificationsQuery(backend, id, maxCount));
  return { ...list, items: list.items?.filter(isVisible) };
}

/** Returns the newest unread notifications of `group`, and none until they have loaded. */
export function useUnreadNotifications(group: NotificationGroup): Notification[] {
  const { id, storeId } = useProfile();
  const isVisible = useNotificationFilter();
  const enabled = group !== 'inbox' || storeId !== null;
  const { data = [] } = useLiveQuery({ ...getUnreadQuery(useBackend(), id, group), enabled });
  return data.filter(isVisible);
}

export function useUnreadCount(): number {
  const replies = useUnreadNotifications('replies');
  const inbox = useUnreadNotifications('inbox');
  const bills = useUnreadNotifications('bills');
  return replies.length + inbox.length + bills.length;
}

export function useUnreadReplies(requirementId: string): Notification[] {
  const { id } = useProfile();
  return useLiveQuery(getUnreadRepliesQuery(useBackend(), id, requirementId)).data ?? [];
}

export function useUnreadBillNotifications(billId: string): Notification[] {
  return useUnreadNotifications('bills').filter(
    (notification) => 'billId' in notification && notification.billId === billId,
  );
}
