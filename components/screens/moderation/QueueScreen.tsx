import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverButton } from '@/components/listings/DiscoverButton';
import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { QueueFilter } from '@/domain/moderation/moderationCase';
import { useNow } from '@/hooks/core/useNow';
import { useIsModerator, useModerationQueue } from '@/hooks/moderation/useModerationQueue';

import { CaseCard } from './CaseCard';

const FILTERS: QueueFilter[] = ['open', 'resolved'];

function Queue(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<QueueFilter>('open');
  const query = useModerationQueue(filter);

  return (
    <>
      <SegmentedControl
        options={FILTERS.map((value) => ({ value, label: t(`moderation.queue.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
        className="mx-4 mb-3 mt-1"
      />
      <PagedList
        key={filter}
        query={query}
        items={query.data}
        skeleton={<RequirementSkeleton />}
        renderItem={(item) => <CaseCard key={item.id} moderationCase={item} now={now} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t(`moderation.queue.emptyTitles.${filter}`)}
            message={t(`moderation.queue.emptyMessages.${filter}`)}
          />
        }
      />
    </>
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('moderation.queue.title')} />
      <QueryState query={useIsModerator()} skeleton={<RequirementSkeleton className="px-4" />}>
        {(isModerator) =>
          isModerator ? (
            <Queue />
          ) : (
            <EmptyState
              icon={Lock}
              title={t('moderation.queue.refusedTitle')}
              message={t('moderation.queue.refusedMessage')}
            >
              <DiscoverButton />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
