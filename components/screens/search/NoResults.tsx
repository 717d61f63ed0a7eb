import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WidenAreaActions } from '@/components/location/WidenAreaActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { hasActiveSearchFilter, NO_FILTERS } from '@/domain/search/searchFilters';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import type { Search } from '@/hooks/search/useSearch';
import { formatDistance } from '@/locales/format';

import { RequirementPrompt } from './RequirementPrompt';

function NoMatches({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const radius = formatDistance(useSearchArea().radiusKm);
  const { resultQuery, filters, applyFilters, loadMore } = search;

  if (resultQuery.data?.hasMore) {
    return (
      <EmptyState
        icon={SearchIcon}
        title={t('search.unfinishedTitle')}
        message={t('search.unfinishedMessage')}
      >
        <Button
          label={t('search.keepLooking')}
          onPress={loadMore}
          isLoading={resultQuery.isFetching}
        />
      </EmptyState>
    );
  }
  const isFiltered = hasActiveSearchFilter(filters);
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle', { radius })}
      message={t(isFiltered ? 'search.emptyFilteredMessage' : 'search.emptyMessage')}
    >
      <WidenAreaActions />
      {isFiltered && (
        <Button
          label={t('search.clearFilters')}
          variant="plain"
          onPress={() => applyFilters(NO_FILTERS)}
        />
      )}
    </EmptyState>
  );
}

export function NoResults({ text, search }: { text: string; search: Search }): ReactElement {
  const { t } = useTranslation();
  if (search.query.keywords.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={SearchIcon}
          title={t('search.noKeywordsTitle')}
          message={t('search.noKeywordsMessage')}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody onRefresh={search.resultQuery.refetch} className="gap-0">
      <NoMatches search={search} />
      <RequirementPrompt text={text} search={search} />
    </ScrollBody>
  );
}
