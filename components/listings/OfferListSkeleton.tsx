import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function OfferListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-2.5">
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
    </SkeletonGroup>
  );
}
