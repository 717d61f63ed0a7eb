import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function StoreProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-4">
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-8 w-3/5" />
      <Skeleton className="h-3 w-2/5" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-4 w-4/5" />
      <View className="flex-row gap-2">
        <Skeleton className="h-touch flex-1" />
        <Skeleton className="h-touch flex-1" />
      </View>
    </SkeletonGroup>
  );
}
