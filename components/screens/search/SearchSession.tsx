import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { ResultType } from '@/domain/search/searchQuery';
import { useSearch } from '@/hooks/search/useSearch';

import { FilterSheet } from './FilterSheet';
import { GroupList } from './GroupList';
import { NoResults } from './NoResults';
import { QueryChips } from './QueryChips';
import { RefinementLine } from './RefinementLine';
import { ResultsOverview } from './ResultsOverview';
import { ResultsSkeleton } from './ResultsSkeleton';

interface SearchSessionProps {
  text: string;
  /** Shows nothing, but keeps the filters and results for later. */
  isHidden: boolean;
  onClear: () => void;
}

/** One submitted search: its chips, its results and its filter sheet. */
export function SearchSession({
  text,
  isHidden,
  onClear,
}: SearchSessionProps): ReactElement | null {
  const search = useSearch(text);
  const [openType, setOpenType] = useState<ResultType | null>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { groups, resultQuery, lockResults } = search;
  if (isHidden) return null;

  function openGroup(type: ResultType): void {
    lockResults();
    setOpenType(type);
  }

  function openFilters(): void {
    lockResults();
    setIsFilterOpen(true);
  }

  function renderResults(): ReactElement {
    if (!groups) {
      return (
        <ScrollBody>
          <QueryFallback query={resultQuery} skeleton={<ResultsSkeleton />} />
        </ScrollBody>
      );
    }
    if (groups.length === 0) return <NoResults text={text} search={search} />;
    const group = groups.find(({ type }) => type === openType);
    if (group) return <GroupList group={group} search={search} onBack={() => setOpenType(null)} />;
    return <ResultsOverview text={text} groups={groups} search={search} onOpenGroup={openGroup} />;
  }

  return (
    <>
      <QueryChips search={search} onOpenFilters={openFilters} onClear={onClear} />
      <RefinementLine search={search} />
      <View className="flex-1" onTouchStart={groups && lockResults}>
        {renderResults()}
      </View>
      {isFilterOpen && <FilterSheet search={search} onClose={() => setIsFilterOpen(false)} />}
    </>
  );
}
