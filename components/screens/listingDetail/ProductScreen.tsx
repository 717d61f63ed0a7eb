import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPrice } from '@/components/listings/listingText';
import { AvailabilityBadge } from '@/components/ui/AvailabilityBadge';
import { Text } from '@/components/ui/Text';
import { buildProductListing } from '@/domain/listings/buildListing';
import { type Product, productSchema } from '@/domain/products/product';
import { useNow } from '@/hooks/core/useNow';
import { useListingDetail } from '@/hooks/listings/useListingDetail';
import { formatTimeAgo } from '@/locales/format';

import { DetailBody } from './DetailBody';
import { DetailFrame } from './DetailFrame';
import { Gallery } from './Gallery';

function ProductHeadline({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const hasPrice = product.price !== null;
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {product.title}
      </Text>
      <Text
        variant={hasPrice ? 'display' : 'title'}
        tone={hasPrice ? 'foreground' : 'muted'}
        isNumeric
      >
        {formatPrice(product)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <AvailabilityBadge availability={product.availability} />
        <Text variant="caption" tone="muted">
          {t('listings.detail.availabilityUpdated', {
            time: formatTimeAgo(product.updatedAt, now),
          })}
        </Text>
      </View>
    </View>
  );
}

export function ProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const target = { type: 'product', sourceId: id } as const;
  const query = useListingDetail(target, productSchema);

  return (
    <DetailFrame target={target} query={query}>
      {({ source: product, store }) => (
        <DetailBody
          listing={buildProductListing(product, store)}
          likeCount={product.likeCount}
          description={product.description}
          onRefresh={query.refetch}
        >
          <Gallery
            urls={product.imageUrls}
            category={store.category}
            photoClassName="aspect-square"
          />
          <ProductHeadline product={product} />
        </DetailBody>
      )}
    </DetailFrame>
  );
}
