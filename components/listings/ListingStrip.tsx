import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { QueryStatus } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/core/useIsOnline';

interface ListingStripProps {
  title: string;
  query: QueryStatus;
  /** `undefined` until they have loaded. */
  cards: ReactElement[] | undefined;
  /** The size of one card while loading. */
  skeletonClassName: string;
  errorMessage: string;
  action?: ReactNode;
}

/**
 * A titled row of cards that scrolls from edge to edge, in a parent with the page margin. With
 * nothing to show, offline included, it takes no space.
 */
export function ListingStrip({
  title,
  query,
  cards,
  skeletonClassName,
  errorMessage,
  action,
}: ListingStripProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (cards ? cards.length === 0 : !isOnline) return null;

  if (!cards && query.error) {
    const retry = { label: t('common.retry'), onPress: query.refetch };
    return <Notice icon={CloudOff} message={errorMessage} action={retry} className="my-1" />;
  }
  return (
    <View className="pb-2">
      <SectionHeader title={title}>{action}</SectionHeader>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2.5 px-4"
      >
        {cards ?? (
          <SkeletonGroup className="flex-row gap-2.5">
            <Skeleton className={skeletonClassName} />
            <Skeleton className={skeletonClassName} />
          </SkeletonGroup>
        )}
      </ScrollView>
    </View>
  );
}
