import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { type QueryStatus, RefreshFailedNotice } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Store } from '@/domain/stores/store';
import { callStore, openDirections } from '@/hooks/stores/storeActions';

import { StoreHeader } from './StoreHeader';
import { StoreTopBar } from './StoreTopBar';

interface StoreProfileBodyProps {
  store: Store;
  storeQuery: QueryStatus;
}

export function StoreProfileBody({ store, storeQuery }: StoreProfileBodyProps): ReactElement {
  const { t } = useTranslation();
  const { phone } = store;

  return (
    <View className="flex-1 bg-background">
      <ScrollBody onRefresh={storeQuery.refetch} className="pt-0">
        <StoreHeader store={store}>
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
          <Button
            label={t('stores.directions')}
            icon={Navigation}
            variant="secondary"
            isCompact
            onPress={() => openDirections(store)}
            className="flex-auto"
          />
        </StoreHeader>
        <RefreshFailedNotice query={storeQuery} />
      </ScrollBody>
      <StoreTopBar />
    </View>
  );
}
