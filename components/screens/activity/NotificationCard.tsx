import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { CATEGORY_COLORS } from '@/constants/theme';
import type { Notification, NotificationKind } from '@/domain/notifications/notification';
import { getEntryId } from '@/domain/requirements/inboxEntry';
import { useMarkRead } from '@/hooks/notifications/useMarkRead';
import { formatMoney, formatTimeAgo, joinDetails } from '@/locales/format';

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  reply: MessageCircle,
  requirement: Inbox,
  bill: ReceiptText,
  bill_void: Ban,
};

function getNotificationHref(notification: Notification): string {
  if ('billId' in notification) return `/bill/${notification.billId}`;
  const { kind, requirementId, storeId } = notification;
  return kind === 'reply'
    ? `/request/${requirementId}`
    : `/owner/inbox/${getEntryId(requirementId, storeId)}`;
}

interface NotificationCardProps {
  notification: Notification;
  now: number;
}

export function NotificationCard({ notification, now }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const markRead = useMarkRead();
  const { id, kind, storeName, category, isRead } = notification;
  const title = t(`activity.titles.${kind}`, { storeName });
  const body =
    'billId' in notification
      ? formatMoney(notification.total, notification.currency)
      : notification.text;
  const age = formatTimeAgo(notification.createdAt, now);

  function openNotification(): void {
    // The request marks its own replies as read, after it has shown which are new.
    if (!isRead && kind !== 'reply') markRead([id]);
    router.push(getNotificationHref(notification));
  }

  return (
    <TouchableCard
      label={title}
      accessibilityHint={joinDetails(!isRead && t('activity.unread'), body, age)}
      onPress={openNotification}
      className="flex-row gap-3 p-3"
    >
      <ThemeScope
        scheme="light"
        className="h-touch w-touch items-center justify-center rounded-control"
        style={{ backgroundColor: CATEGORY_COLORS[category].tint }}
      >
        <Icon icon={KIND_ICONS[kind]} />
      </ThemeScope>
      <View className="flex-1 gap-0.5">
        <Text variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone={isRead ? 'muted' : 'foreground'} numberOfLines={2}>
          {body}
        </Text>
        <Text variant="caption" tone="muted">
          {age}
        </Text>
      </View>
      {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accent" />}
    </TouchableCard>
  );
}
