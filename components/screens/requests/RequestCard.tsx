import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequirementStatusLine } from '@/components/requirements/RequirementStatusLine';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { getDisplayStatus, type Requirement } from '@/domain/requirements/requirement';
import { useNow } from '@/hooks/core/useNow';
import { useReplyCount } from '@/hooks/requirements/useReplies';
import { joinDetails } from '@/locales/format';

interface RequestCardProps {
  requirement: Requirement;
  unreadCount: number;
}

export function RequestCard({ requirement, unreadCount }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const replyCount = useReplyCount(requirement);
  const now = useNow([requirement.expiresAt]);
  const { id, text, category, photoUrls, radiusKm, storeName } = requirement;

  const replyLabel = t('requirements.replyCount', { count: replyCount });
  const unreadLabel = unreadCount > 0 && t('requirements.newCount', { count: unreadCount });
  const statusLabel = t(`requirements.statuses.${getDisplayStatus(requirement, now)}`);

  return (
    <TouchableCard
      label={text}
      accessibilityHint={joinDetails(statusLabel, replyLabel, unreadLabel)}
      onPress={() => router.push(`/request/${id}`)}
      className="gap-2.5"
    >
      <RequirementStatusLine requirement={requirement} now={now} />
      <View className="flex-row gap-3">
        <Text variant="quote" numberOfLines={3} className="flex-1">
          {text}
        </Text>
        {photoUrls.length > 0 && (
          <Photo url={photoUrls[0]} category={category} className="h-12 w-12" />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
          {storeName ??
            t('requirements.list.withinRadius', {
              category: t(`categories.${category}`),
              radiusKm,
            })}
        </Text>
        {unreadLabel && <Badge label={unreadLabel} tone="accent" />}
        <Text variant="captionStrong" tone={replyCount > 0 ? 'foreground' : 'muted'}>
          {replyLabel}
        </Text>
      </View>
    </TouchableCard>
  );
}
