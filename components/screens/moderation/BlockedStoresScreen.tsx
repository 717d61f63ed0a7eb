import Ban from 'lucide-react-native/icons/ban';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnblockButton } from '@/components/moderation/UnblockButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { type BlockedStore, useBlockedStores } from '@/hooks/moderation/useBlocks';

function BlockedStoreRow({ store: { id, listing } }: { store: BlockedStore }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 p-2.5">
      {listing ? (
        <Photo url={listing.imageUrl} category={listing.category} className="h-14 w-14" />
      ) : (
        <View className="h-14 w-14 items-center justify-center rounded-control bg-subtle">
          <Icon icon={CircleSlash} size={24} tone="muted" />
        </View>
      )}
      <View accessible className="flex-1 gap-0.5">
        <Text variant="bodyStrong" tone={listing ? 'foreground' : 'muted'} numberOfLines={2}>
          {listing ? listing.title : t('listings.unavailable')}
        </Text>
        <Text variant="caption" tone="muted">
          {listing ? t(`categories.${listing.category}`) : t('moderation.types.store')}
        </Text>
      </View>
      <UnblockButton key={id} storeId={id} isCompact />
    </Card>
  );
}

export function BlockedStoresScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedStores();
  return (
    <Screen>
      <ScreenHeader title={t('moderation.block.listTitle')} />
      <PagedList
        query={query}
        items={query.data}
        renderItem={(store) => <BlockedStoreRow store={store} />}
        header={
          Boolean(query.data?.length) && (
            <Text tone="muted" className="pb-3 pt-1">
              {t('moderation.block.listMessage')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon={Ban}
            title={t('moderation.block.emptyTitle')}
            message={t('moderation.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
