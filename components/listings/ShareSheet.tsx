import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Listing } from '@/domain/listings/listing';
import { createDeepLink, useShare } from '@/hooks/listings/useShare';

import { formatListingTitle } from './listingText';
import { ShareCard } from './ShareCard';

interface ShareSheetProps {
  listing: Listing;
  onClose: () => void;
}

/** Shares a store, product, offer or reel as a deep link, or as a picture of its card. */
export function ShareSheet({ listing, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const url = createDeepLink(listing);
  const title = formatListingTitle(listing);
  const description =
    listing.type === 'store'
      ? title
      : t('listings.share.atStore', { title, storeName: listing.storeName });
  const shareLink = useShare((sharing) =>
    sharing.shareText(t('listings.share.message', { description, url })),
  );
  const sharePicture = useShare((sharing) => sharing.shareViewImage(cardRef, description));

  return (
    <Sheet title={t('listings.share.title')} onClose={onClose}>
      <View className="overflow-hidden rounded-card border border-border">
        {/* Android would flatten a view that has no style, leaving nothing to capture. */}
        <View ref={cardRef} collapsable={false}>
          <ShareCard listing={listing} url={url} />
        </View>
      </View>
      <View className="gap-2.5">
        <Button
          label={t('listings.share.link')}
          icon={Link}
          onPress={() => shareLink.mutate(undefined, { onSuccess: onClose })}
        />
        <Button
          label={t('listings.share.picture')}
          icon={ImageIcon}
          variant="secondary"
          isLoading={sharePicture.isPending}
          onPress={() => sharePicture.mutate(undefined, { onSuccess: onClose })}
        />
      </View>
    </Sheet>
  );
}
