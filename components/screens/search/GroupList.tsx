import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ResultGroup } from '@/domain/search/resultGroups';
import { useHardwareBack } from '@/hooks/core/useHardwareBack';
import type { Search } from '@/hooks/search/useSearch';

import { ResultRow, splitIntoRows } from './ResultRow';

function HardwareBackHandler({ onBack }: { onBack: () => void }): null {
  useHardwareBack(onBack);
  return null;
}

interface GroupListProps {
  group: ResultGroup;
  search: Search;
  onBack: () => void;
}

/** Every result of one group, with the partial matches under their own heading. */
export function GroupList({ group, search, onBack }: GroupListProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { type, entries } = group;
  const { resultQuery, now, loadMore } = search;
  const fullRows = splitIntoRows(
    type,
    entries.filter(({ hit }) => !hit.isPartialMatch),
  );
  const partialRows = splitIntoRows(
    type,
    entries.filter(({ hit }) => hit.isPartialMatch),
  );

  return (
    <>
      {isFocused && <HardwareBackHandler onBack={onBack} />}
      <ScreenHeader title={t(`search.groups.${type}`)} onBack={onBack} />
      <PagedList
        query={resultQuery}
        items={[...fullRows, ...partialRows]}
        renderItem={(row, rowIndex) => (
          <>
            {rowIndex === fullRows.length && <SectionHeader title={t('search.partialMatches')} />}
            <ResultRow row={row} now={now} />
          </>
        )}
        empty={null}
        footer={
          resultQuery.data?.hasMore && (
            <Button
              label={t('search.showMore')}
              variant="secondary"
              onPress={loadMore}
              isLoading={resultQuery.isFetching}
              className="mt-4"
            />
          )
        }
      />
    </>
  );
}
