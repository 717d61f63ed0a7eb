import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverButton } from '@/components/listings/DiscoverButton';
import { FollowButton } from '@/components/listings/FollowButton';
import { ListingRow, UnavailableRow } from '@/components/listings/ListingRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFollow } from '@/hooks/follows/useFollow';
import { type FollowedStore, useFollowedStores } from '@/hooks/follows/useFollowedStores';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';
import { useProfile } from '@/hooks/users/useProfile';

function FollowingRow({ store: { id, listing } }: { store: FollowedStore }): ReactElement {
  const { t } = useTranslation();
  const follow = useFollow(id);
  if (!listing) {
    return <UnavailableRow detail={t('listings.types.store')} toggle={follow} size="compact" />;
  }
  const action = <FollowButton follow={follow} hasIcon={false} />;
  return <ListingRow listing={listing} size="compact" action={action} />;
}

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFollowedStores();
  const { followedStoreIds } = useProfile();
  const isAllowed = useContentFilter();
  // An unfollowed store stays until the next load, for undoing, unless it cannot be followed.
  const stores = query.data
    ?.map((store) => (isAllowed(store.id) ? store : { ...store, listing: null }))
    .filter(({ id, listing }) => listing ?? followedStoreIds.includes(id));

  return (
    <Screen>
      <ScreenHeader title={t('listings.followingList.title')} />
      <PagedList
        query={query}
        items={stores}
        renderItem={(store) => <FollowingRow store={store} />}
        contentContainerStyle={{ paddingTop: 4 }}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t('listings.followingList.emptyTitle')}
            message={t('listings.followingList.emptyMessage')}
          >
            <DiscoverButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
