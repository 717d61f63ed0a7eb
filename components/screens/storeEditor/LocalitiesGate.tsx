import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { Locality } from '@/domain/localities/locality';
import { useLocalities } from '@/hooks/location/useLocalities';

interface LocalitiesGateProps {
  title: string;
  children: (localities: Locality[]) => ReactElement;
}

/** Renders the store form once the localities, which give its defaults, have loaded. */
export function LocalitiesGate({ title, children }: LocalitiesGateProps): ReactElement {
  const query = useLocalities();
  if (query.data) return children(query.data);

  const skeleton = (
    <SkeletonGroup className="gap-8 px-4 pt-8">
      <Skeleton className="h-button" />
      <Skeleton className="h-24" />
      <Skeleton className="h-28" />
      <Skeleton className="h-button" />
    </SkeletonGroup>
  );
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
