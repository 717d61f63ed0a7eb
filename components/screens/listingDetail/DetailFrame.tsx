import type { UseQueryResult } from '@tanstack/react-query';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverButton } from '@/components/listings/DiscoverButton';
import { SaveButton } from '@/components/listings/SaveButton';
import { ExcludedContent } from '@/components/moderation/ExcludedContent';
import { MoreButton } from '@/components/moderation/MoreButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { getListingId } from '@/domain/listings/listing';
import type { Store } from '@/domain/stores/store';
import { useExclusion } from '@/hooks/moderation/useContentFilter';

function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-1">
      <Skeleton className="aspect-[5/4] w-full rounded-card" />
      <Skeleton className="h-8 w-2/5" />
      <Skeleton className="h-5 w-4/5" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-touch" />
      <Skeleton className="h-24 rounded-card" />
    </SkeletonGroup>
  );
}

interface DetailFrameProps<Detail> {
  target: { type: 'product' | 'offer'; sourceId: string };
  query: UseQueryResult<Detail | null>;
  children: (detail: Detail) => ReactElement;
}

/** The header of a product or an offer, and every state in which there is none to show. */
export function DetailFrame<Detail extends { store: Store }>({
  target,
  query,
  children,
}: DetailFrameProps<Detail>): ReactElement {
  const { t } = useTranslation();
  const store = query.data?.store;
  const exclusion = useExclusion(store?.id, getListingId(target.type, target.sourceId));

  if (store && exclusion) {
    return (
      <Screen>
        <ScreenHeader title={t(`listings.types.${target.type}`)} />
        <ExcludedContent exclusion={exclusion} store={store} />
      </Screen>
    );
  }
  return (
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
      <ScreenHeader title={t(`listings.types.${target.type}`)}>
        {query.data && <SaveButton target={target} />}
        {store && (
          <MoreButton
            store={store}
            target={{ targetType: target.type, targetId: target.sourceId }}
          />
        )}
      </ScreenHeader>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(detail) =>
          detail ? (
            children(detail)
          ) : (
            <EmptyState
              icon={CircleSlash}
              title={t('listings.detail.unavailableTitle')}
              message={t(`listings.detail.${target.type}Unavailable`)}
            >
              <DiscoverButton />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
