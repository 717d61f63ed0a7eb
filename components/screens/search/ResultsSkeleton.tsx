import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

function ProductSkeleton(): ReactElement {
  return (
    <View className="flex-1 gap-2">
      <Skeleton className="aspect-square w-full rounded-card" />
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="h-3 w-4/5" />
      <Skeleton className="h-3 w-3/5" />
    </View>
  );
}

export function ResultsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 pt-2">
      <Skeleton className="h-5 w-28" />
      <View className="flex-row gap-3">
        <ProductSkeleton />
        <ProductSkeleton />
      </View>
      <Skeleton className="mt-4 h-5 w-20" />
      <Skeleton className="h-24 w-full rounded-card" />
      <Skeleton className="h-24 w-full rounded-card" />
    </SkeletonGroup>
  );
}
