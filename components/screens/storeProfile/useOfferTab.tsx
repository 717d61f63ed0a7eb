import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/listings/OfferCard';
import { OfferListSkeleton } from '@/components/listings/OfferListSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStoreOffers } from '@/hooks/listings/useStoreListings';

import type { StoreTab } from './storeTab';

export function useOfferTab(storeId: string): StoreTab {
  const { t } = useTranslation();
  const { query, listings, count, now } = useStoreOffers(storeId);

  return {
    label: t('listings.storeTabs.offers'),
    count,
    query,
    rows: listings?.map((listing) => ({
      id: listing.id,
      content: <OfferCard listing={listing} now={now} />,
    })),
    empty: (
      <EmptyState
        icon={Tag}
        title={t('listings.storeTabs.noOffersTitle')}
        message={t('listings.storeTabs.noOffersMessage')}
      />
    ),
    skeleton: <OfferListSkeleton />,
  };
}
