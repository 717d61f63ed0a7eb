import type { ComponentProps, ReactElement } from 'react';

import { StoreCard } from '@/components/stores/StoreCard';
import type { StoreSummary } from '@/domain/stores/storeSummary';
import { useOfferBadge } from '@/hooks/listings/useDiscoverListings';

type BadgedStoreCardProps = Pick<ComponentProps<typeof StoreCard>, 'detail'> & {
  store: StoreSummary;
};

/** A store card that shows the store's active offer, if it has one. */
export function BadgedStoreCard({ store, detail }: BadgedStoreCardProps): ReactElement {
  return <StoreCard store={store} detail={detail} badge={useOfferBadge(store.id)} />;
}
