import { useRouter } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useOwnOffers } from '@/hooks/offers/useOwnOffers';
import { useProductCount } from '@/hooks/products/useOwnProducts';
import { formatNumber } from '@/locales/format';

export function ProductsRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: count } = useProductCount();
  return (
    <ListRow
      label={t('catalogue.products.title')}
      icon={Package}
      value={count ? formatNumber(count) : undefined}
      onPress={() => router.push('/owner/products')}
    />
  );
}

export function OffersRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useOwnOffers('active').offers?.length;
  return (
    <ListRow
      label={t('catalogue.offers.title')}
      icon={Tag}
      value={count ? t('catalogue.offers.activeCount', { count }) : undefined}
      onPress={() => router.push('/owner/offers')}
    />
  );
}
