import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { NEARBY_OFFER_PAGE_SIZE } from '@/domain/listings/offerFeed';
import type { Category } from '@/domain/stores/category';
import { useNearbyOffers } from '@/hooks/listings/useDiscoverListings';

import { ListingStrip } from './ListingStrip';
import { OfferCard } from './OfferCard';

export function NearbyOffersStrip({ category }: { category: Category | null }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, listings, now } = useNearbyOffers(category);

  return (
    <ListingStrip
      title={t('listings.offers.stripTitle')}
      query={query}
      errorMessage={t('listings.offers.loadFailed')}
      skeletonClassName="h-32 w-72 rounded-card"
      action={
        <TextButton
          label={t('common.seeAll')}
          onPress={() => router.push(category ? `/offers?category=${category}` : '/offers')}
        />
      }
      cards={listings?.slice(0, NEARBY_OFFER_PAGE_SIZE).map((listing) => (
        <OfferCard
          key={listing.id}
          listing={listing}
          now={now}
          distanceKm={listing.distanceKm}
          className="w-72"
        />
      ))}
    />
  );
}
