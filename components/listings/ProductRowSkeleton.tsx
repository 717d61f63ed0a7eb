import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

import { GridRow } from './GridRow';

/** One row of `ProductCard`s, for use inside a `SkeletonGroup`. */
export function ProductRowSkeleton(): ReactElement {
  const card = (
    <View className="gap-2">
      <Skeleton className="aspect-square w-full rounded-card" />
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="h-3 w-4/5" />
      <Skeleton className="h-3 w-3/5" />
    </View>
  );
  return <GridRow columnCount={2} cells={[card, card]} />;
}
