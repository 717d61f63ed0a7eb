import { useLocalSearchParams } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/listings/OfferCard';
import { OfferListSkeleton } from '@/components/listings/OfferListSkeleton';
import { Button } from '@/components/ui/Button';
import { CategoryChips } from '@/components/ui/CategoryChips';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { categorySchema } from '@/domain/stores/category';
import { useNearbyOffers } from '@/hooks/listings/useDiscoverListings';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useWidenRadius } from '@/hooks/location/useWidenRadius';

function NoOffers(): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = useSearchArea();
  const { widerRadiusKm, widenRadius, isPending } = useWidenRadius();
  return (
    <EmptyState
      icon={Tag}
      title={t('listings.offers.emptyTitle', { radiusKm })}
      message={t('listings.offers.emptyMessage')}
    >
      {widerRadiusKm !== null && (
        <Button
          label={t('listings.offers.widenRadius', { radiusKm: widerRadiusKm })}
          onPress={widenRadius}
          isLoading={isPending}
        />
      )}
    </EmptyState>
  );
}

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [category, setCategory] = useState(categorySchema.safeParse(params.category).data ?? null);
  const { query, listings, now } = useNearbyOffers(category);

  return (
    <Screen>
      <ScreenHeader title={t('listings.offers.title')} />
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={category === null}
          onPress={() => setCategory(null)}
        />
        <CategoryChips selected={category} onSelect={setCategory} />
      </ChipRow>
      <PagedList
        key={category}
        query={query}
        items={listings}
        renderItem={(listing) => (
          <OfferCard listing={listing} now={now} distanceKm={listing.distanceKm} />
        )}
        contentContainerStyle={{ paddingTop: 8 }}
        skeleton={<OfferListSkeleton />}
        empty={<NoOffers />}
      />
    </Screen>
  );
}
