import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowButton } from '@/components/listings/FollowButton';
import { ShareButton } from '@/components/listings/ShareButton';
import { Button } from '@/components/ui/Button';
import { buildStoreListing } from '@/domain/listings/buildListing';
import type { Store } from '@/domain/stores/store';
import { useFollow } from '@/hooks/follows/useFollow';
import { callStore } from '@/hooks/stores/storeActions';
import { useProfile } from '@/hooks/users/useProfile';

import { StoreHeader } from './StoreHeader';

/** The header with its actions. The follower count includes the user's own change at once. */
export function StoreOverview({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const follow = useFollow(store.id, store.followerCount);
  const isOwnStore = useProfile().storeId === store.id;
  const { phone } = store;

  return (
    <StoreHeader store={{ ...store, followerCount: follow.count }}>
      {!isOwnStore && <FollowButton follow={follow} className="flex-auto" />}
      {phone !== null && (
        <Button
          label={t('stores.call')}
          icon={Phone}
          variant="secondary"
          isCompact
          onPress={() => callStore(phone)}
          className="flex-auto"
        />
      )}
      <ShareButton listing={buildStoreListing(store)} className="flex-auto" />
    </StoreHeader>
  );
}
