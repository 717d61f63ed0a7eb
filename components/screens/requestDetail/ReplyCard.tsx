import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoreMoreButton } from '@/components/moderation/MoreButton';
import { AvailabilityBadge } from '@/components/ui/AvailabilityBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ComparedReply, useStorePhone } from '@/hooks/requirements/useReplies';
import { callStore } from '@/hooks/stores/storeActions';
import { formatDistance, formatMoney, formatTimeAgo, joinDetails } from '@/locales/format';

interface ReplyCardProps {
  reply: ComparedReply;
  isNew: boolean;
  now: number;
}

export function ReplyCard({ reply, isNew, now }: ReplyCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { store, storeId, price, currency } = reply;
  const { storeName } = store;
  const phone = useStorePhone(store);
  const details = joinDetails(
    formatDistance(reply.distanceKm),
    formatTimeAgo(reply.createdAt, now),
    reply.updatedAt > reply.createdAt && t('requirements.detail.edited'),
  );
  const openStore = (): void => router.push(`/store/${storeId}`);

  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Touchable
          role="link"
          label={storeName}
          accessibilityHint={details}
          onPress={openStore}
          className="grow basis-40 flex-row items-center gap-3"
        >
          <Photo url={store.storeCoverUrl} category={store.category} className="h-touch w-touch" />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {storeName}
            </Text>
            <Text variant="caption" tone="muted">
              {details}
            </Text>
          </View>
        </Touchable>
        {price !== null && (
          <Text variant="heading" isNumeric>
            {formatMoney(price, currency)}
          </Text>
        )}
      </View>
      <Text selectable>{reply.message}</Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {isNew && <Badge label={t('requirements.new')} />}
          <AvailabilityBadge availability={reply.availability} />
          {reply.isLowestPrice && (
            <Badge label={t('requirements.detail.lowestPrice')} tone="accent" />
          )}
          {reply.isNearest && <Badge label={t('requirements.detail.nearest')} tone="accent" />}
        </View>
        {phone !== null && (
          <IconButton
            label={t('requirements.detail.callStore', { storeName })}
            icon={Phone}
            onPress={() => callStore(phone)}
          />
        )}
        <StoreMoreButton store={{ id: storeId, name: storeName }} />
      </View>
    </Card>
  );
}
