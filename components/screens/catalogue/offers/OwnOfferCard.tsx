import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { getOfferPhase, type Offer } from '@/domain/offers/offer';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { formatDateTime } from '@/locales/format';

import { HiddenNotice } from '../HiddenNotice';

export function OwnOfferCard({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { category } = useMyStore();
  const phase = getOfferPhase(offer, now);
  const timing = t(`catalogue.offers.${phase}List.timing`, {
    time: formatDateTime(phase === 'scheduled' ? offer.startsAt : offer.endsAt),
  });

  return (
    <TouchableCard
      label={t('catalogue.edit', { title: offer.title })}
      accessibilityHint={`${offer.discountText}, ${timing}`}
      onPress={() => router.push(`/owner/offers/${offer.id}`)}
      className="gap-2 p-2.5"
    >
      <View className="flex-row items-center gap-3">
        <Photo url={offer.imageUrl} category={category} className="h-[76px] w-[76px]" />
        <View className="flex-1 items-start gap-1">
          <Badge label={offer.discountText} tone={phase === 'expired' ? 'muted' : 'accent'} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {offer.title}
          </Text>
          <Text variant="caption" tone="muted">
            {timing}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </View>
      <HiddenNotice content={offer} />
    </TouchableCard>
  );
}
