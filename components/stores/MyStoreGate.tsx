import { useRouter } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useMyStoreQuery } from '@/hooks/stores/useMyStore';
import { useProfile } from '@/hooks/users/useProfile';

function GateScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.myStore')} />
      {children}
    </Screen>
  );
}

function NoStoreScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <GateScreen>
      <EmptyState
        icon={StoreIcon}
        title={t('stores.noStoreTitle')}
        message={t('stores.noStoreMessage')}
      >
        <Button label={t('stores.create')} onPress={() => router.push('/owner/create')} />
      </EmptyState>
    </GateScreen>
  );
}

function StoreLoader({ children }: { children: ReactNode }): ReactNode {
  const query = useMyStoreQuery();
  if (query.data) return children;
  if (query.data === null) return <NoStoreScreen />;
  return (
    <GateScreen>
      <QueryFallback query={query} skeleton={<CardListSkeleton className="px-4 pt-2" />} />
    </GateScreen>
  );
}

/** Renders `children` once the user's store has loaded, so that they can call `useMyStore`. */
export function MyStoreGate({ children }: { children: ReactNode }): ReactElement {
  return useProfile().storeId === null ? <NoStoreScreen /> : <StoreLoader>{children}</StoreLoader>;
}
