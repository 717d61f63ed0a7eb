import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Card } from './Card';
import { mergeClassNames } from './mergeClassNames';

const ROW_KEYS = ['first', 'second', 'third', 'fourth'];

/** One grey shape of a loading state. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames('rounded-control bg-subtle', className)} />;
}

/** Announces the shapes inside it as one loading state. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...viewProps} />;
}

/** The loading state of a list of cards. */
export function CardListSkeleton({ className }: { className?: string }): ReactElement {
  return (
    <SkeletonGroup className={mergeClassNames('gap-2.5', className)}>
      {ROW_KEYS.map((key) => (
        <Card key={key} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="h-[76px] w-[76px]" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
