import type { ReactElement } from 'react';

import { ProductRowSkeleton } from '@/components/listings/ProductRowSkeleton';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function ResultsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 pt-2">
      <Skeleton className="h-5 w-28" />
      <ProductRowSkeleton />
      <Skeleton className="mt-4 h-5 w-20" />
      <Skeleton className="h-24 w-full rounded-card" />
      <Skeleton className="h-24 w-full rounded-card" />
    </SkeletonGroup>
  );
}
