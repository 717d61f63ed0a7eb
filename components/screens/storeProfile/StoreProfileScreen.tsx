import { useLocalSearchParams, useRouter } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcludedContent } from '@/components/moderation/ExcludedContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExclusion } from '@/hooks/moderation/useContentFilter';
import { useStore } from '@/hooks/stores/useStore';

import { StoreProfileBody } from './StoreProfileBody';
import { StoreProfileSkeleton } from './StoreProfileSkeleton';

export function StoreProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStore(id);
  const exclusion = useExclusion(id);

  if (query.data && exclusion) {
    return (
      <Screen>
        <ScreenHeader title={query.data.name} />
        <ExcludedContent exclusion={exclusion} store={query.data} />
      </Screen>
    );
  }
  if (query.data) return <StoreProfileBody store={query.data} storeQuery={query} />;
  return (
    <Screen>
      <ScreenHeader title={t('stores.title')} />
      {query.data === null ? (
        <EmptyState
          icon={StoreIcon}
          title={t('stores.unavailableTitle')}
          message={t('stores.unavailableMessage')}
        >
          <Button label={t('stores.discoverOthers')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={<StoreProfileSkeleton />} />
      )}
    </Screen>
  );
}
