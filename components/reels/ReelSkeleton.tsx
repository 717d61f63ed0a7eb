import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useBottomInset } from '@/components/ui/useBottomInset';

export function ReelSkeleton(): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <SkeletonGroup className="flex-1 justify-end gap-4 px-4" style={{ paddingBottom }}>
      <View className="flex-row items-end gap-6">
        <View className="flex-1 gap-3">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-4 w-2/5" />
          </View>
          <Skeleton className="h-3.5 w-11/12" />
          <Skeleton className="h-3.5 w-3/5" />
        </View>
        <View className="gap-6">
          <Skeleton className="h-9 w-9 rounded-full" />
          <Skeleton className="h-9 w-9 rounded-full" />
          <Skeleton className="h-9 w-9 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-[3px]" />
    </SkeletonGroup>
  );
}
