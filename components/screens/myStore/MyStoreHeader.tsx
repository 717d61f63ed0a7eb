import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileButton } from '@/components/navigation/ProfileButton';
import { OpenStatus } from '@/components/stores/OpenStatus';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Store } from '@/domain/stores/store';

export function MyStoreHeader({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Touchable
        label={t('stores.home.viewStoreAsShopper', { name: store.name })}
        onPress={() => router.push(`/store/${store.id}`)}
        className="flex-1 flex-row items-center gap-3"
      >
        <Photo url={store.coverUrl} category={store.category} className="h-button w-button" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {store.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <OpenStatus hours={store.hours} timeZone={store.timeZone} />
            <Text variant="caption" tone="muted" className="underline">
              {t('stores.home.viewAsShopper')}
            </Text>
          </View>
        </View>
      </Touchable>
      <ProfileButton />
    </View>
  );
}
