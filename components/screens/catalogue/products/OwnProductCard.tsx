import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Product } from '@/domain/products/product';
import { useAvailability } from '@/hooks/products/useAvailability';
import { useMyStore } from '@/hooks/stores/useMyStore';

import { formatOwnPrice } from '../formatOwnPrice';
import { HiddenNotice } from '../HiddenNotice';
import { AvailabilityControl } from './AvailabilityControl';

export function OwnProductCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { category } = useMyStore();
  const [availability, setAvailability] = useAvailability(product);
  const { id, title, price, currency, imageUrls } = product;
  const priceText = formatOwnPrice(price, currency);

  return (
    <Card className="gap-2 p-2.5">
      <Touchable
        label={t('catalogue.edit', { title })}
        accessibilityHint={priceText}
        onPress={() => router.push(`/owner/products/${id}`)}
        className="flex-row items-center gap-3"
      >
        <Photo url={imageUrls[0]} category={category} className="h-14 w-14" />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text tone="muted" isNumeric>
            {priceText}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Touchable>
      <HiddenNotice content={product} />
      <AvailabilityControl value={availability} onChange={setAvailability} />
    </Card>
  );
}
