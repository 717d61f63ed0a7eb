import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareButton } from '@/components/listings/ShareButton';
import { StoreCard } from '@/components/stores/StoreCard';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { Listing } from '@/domain/listings/listing';
import { openDirections } from '@/hooks/stores/storeActions';

import { LikeButton } from './LikeButton';

interface DetailBodyProps {
  listing: Listing;
  likeCount: number;
  description: string;
  onRefresh: () => Promise<unknown>;
  /** The gallery and the headline. */
  children: ReactNode;
}

/** What a product and an offer have in common: the actions, the description and the store. */
export function DetailBody({
  listing,
  likeCount,
  description,
  onRefresh,
  children,
}: DetailBodyProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {children}
        {description !== '' && <Text selectable>{description}</Text>}
        <View className="flex-row gap-2">
          <LikeButton target={listing} likeCount={likeCount} />
          <ShareButton listing={listing} className="flex-1" />
        </View>
        <StoreCard store={listing} />
      </ScrollBody>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('stores.directions')}
            icon={Navigation}
            variant="secondary"
            onPress={() => openDirections(listing)}
            className="flex-auto"
          />
          <Button
            label={t('listings.detail.viewStore')}
            onPress={() => router.push(`/store/${listing.storeId}`)}
            className="flex-auto"
          />
        </View>
      </ScreenFooter>
    </>
  );
}
