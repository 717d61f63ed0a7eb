import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const ROW_KEYS = ['first', 'second', 'third', 'fourth'];

export function BillListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 pt-5">
      <Skeleton className="h-3 w-28" />
      <ListGroup>
        {ROW_KEYS.map((key) => (
          <View key={key} className="flex-row items-center gap-3 py-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
            <Skeleton className="h-3.5 w-12" />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}
