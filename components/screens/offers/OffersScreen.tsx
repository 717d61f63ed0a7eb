import { useLocalSearchParams } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/listings/OfferCard';
import { OfferListSkeleton } from '@/components/listings/OfferListSkeleton';
import { WidenAreaActions } from '@/components/location/WidenAreaActions';
import { CategoryChips } from '@/components/ui/CategoryChips';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { categorySchema } from '@/domain/stores/category';
import { useNearbyOffers } from '@/hooks/listings/useDiscoverListings';
import { useSearchArea } from '@/hooks/location/useSearchArea';

function NoOffers(): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = useSearchArea();
  return (
    <EmptyState
      icon={Tag}
      title={t('listings.offers.emptyTitle', { radiusKm })}
      message={t('listings.offers.emptyMessage')}
    >
      <WidenAreaActions />
    </EmptyState>
  );
}

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [category, setCategory] = useState(categorySchema.safeParse(params.category).data ?? null);
  const { query, listings, now } = useNearbyOffers(category);

  return (
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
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
