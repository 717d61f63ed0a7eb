import type { ReactElement } from 'react';

import { QueryFallback, type QueryStatus } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';

export function ProfileLoadingScreen({ query }: { query: QueryStatus }): ReactElement {
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<CardListSkeleton className="px-4 pt-28" />} />
    </Screen>
  );
}
