import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatValidity } from '@/components/listings/listingText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { buildOfferListing } from '@/domain/listings/buildListing';
import { getOfferPhase, type Offer, offerSchema } from '@/domain/offers/offer';
import { useNow } from '@/hooks/core/useNow';
import { useListingDetail } from '@/hooks/listings/useListingDetail';
import { formatDateTime } from '@/locales/format';

import { DetailBody } from './DetailBody';
import { DetailFrame } from './DetailFrame';
import { Gallery } from './Gallery';

const PHASE_TONES = { scheduled: 'warning', active: 'accent', expired: 'muted' } as const;

function PeriodLimit({ label, timestamp }: { label: string; timestamp: number }): ReactElement {
  return (
    <View accessible className="flex-1 gap-0.5">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{formatDateTime(timestamp)}</Text>
    </View>
  );
}

function OfferHeadline({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const now = useNow([offer.startsAt, offer.endsAt]);
  const phase = getOfferPhase(offer, now);
  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          <Text
            role="heading"
            variant="display"
            tone={phase === 'expired' ? 'muted' : 'foreground'}
            className="shrink"
          >
            {offer.discountText}
          </Text>
          <Badge label={formatValidity(offer, now)} tone={PHASE_TONES[phase]} />
        </View>
        <Text variant="quote">{offer.title}</Text>
      </View>
      <Card className="flex-row gap-3 py-3">
        <PeriodLimit label={t('listings.detail.starts')} timestamp={offer.startsAt} />
        <PeriodLimit label={t('listings.detail.ends')} timestamp={offer.endsAt} />
      </Card>
    </>
  );
}

export function OfferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const target = { type: 'offer', sourceId: id } as const;
  const query = useListingDetail(target, offerSchema);

  return (
    <DetailFrame target={target} query={query}>
      {({ source: offer, store }) => (
        <DetailBody
          listing={buildOfferListing(offer, store)}
          likeCount={offer.likeCount}
          description={offer.details}
          onRefresh={query.refetch}
        >
          <Gallery
            urls={offer.imageUrl ? [offer.imageUrl] : []}
            category={store.category}
            photoClassName="aspect-[4/3]"
          />
          <OfferHeadline offer={offer} />
        </DetailBody>
      )}
    </DetailFrame>
  );
}
