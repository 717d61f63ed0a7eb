import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const CARD_KEYS = ['first', 'second', 'third'];

/** The loading state of requirements, inbox entries and replies. */
export function RequirementSkeleton({
  cardCount,
  className,
}: {
  cardCount?: number;
  className?: string;
}): ReactElement {
  return (
    <SkeletonGroup className={mergeClassNames('gap-2.5', className)}>
      {CARD_KEYS.slice(0, cardCount).map((key) => (
        <Card key={key} className="gap-3">
          <Skeleton className="h-5 w-2/5" />
          <Skeleton className="h-4 w-full" />
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-3 w-1/3" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
