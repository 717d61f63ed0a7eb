import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RefreshFailedNotice } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import type { ResultGroup } from '@/domain/search/resultGroups';
import type { ResultType } from '@/domain/search/searchQuery';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import type { Search } from '@/hooks/search/useSearch';
import { formatDistance, formatNumber } from '@/locales/format';

import { RequirementPrompt } from './RequirementPrompt';
import { ResultRow, splitIntoRows } from './ResultRow';

const PREVIEW_ROW_COUNT = 2;
/** The prompt to post a requirement follows this many groups. */
const GROUP_COUNT_BEFORE_PROMPT = 2;

interface GroupPreviewProps {
  group: ResultGroup;
  search: Search;
  onOpen: () => void;
}

function GroupPreview({ group, search, onOpen }: GroupPreviewProps): ReactElement {
  const { t } = useTranslation();
  const radius = formatDistance(useSearchArea().radiusKm);
  const title = t(`search.groups.${group.type}`);
  const amount = formatNumber(group.entries.length) + (search.resultQuery.data?.hasMore ? '+' : '');
  const countText = t('search.groupCount', { amount, radius });
  const fullMatches = group.entries.filter(({ hit }) => !hit.isPartialMatch);
  const rows = splitIntoRows(group.type, fullMatches.length > 0 ? fullMatches : group.entries);

  return (
    <View>
      <SectionHeader title={title}>
        <Touchable
          label={t('search.seeAllOf', { group: title })}
          accessibilityHint={countText}
          onPress={onOpen}
          className="min-h-touch shrink justify-center"
        >
          <Text variant="caption" tone="muted" className="text-right">
            {`${countText} · `}
            <Text variant="captionStrong">{t('common.seeAll')}</Text>
          </Text>
        </Touchable>
      </SectionHeader>
      <View className="gap-2.5">
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <ResultRow key={row.id} row={row} now={search.now} />
        ))}
      </View>
    </View>
  );
}

interface ResultsOverviewProps {
  text: string;
  groups: ResultGroup[];
  search: Search;
  onOpenGroup: (type: ResultType) => void;
}

/** The first results of each group. */
export function ResultsOverview({
  text,
  groups,
  search,
  onOpenGroup,
}: ResultsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { resultQuery } = search;
  const correctedText = resultQuery.data?.correctedText;
  const promptIndex = Math.min(groups.length, GROUP_COUNT_BEFORE_PROMPT) - 1;

  return (
    <ScrollBody onRefresh={resultQuery.refetch} className="pt-0">
      <RefreshFailedNotice query={resultQuery} />
      {correctedText && (
        <View className="-mb-4 mt-2 items-start">
          <Text variant="quote">{t('search.correctedText', { text: correctedText })}</Text>
          <TextButton
            label={t('search.rejectCorrection', { text: search.query.keywords.join(' ') })}
            onPress={search.rejectCorrection}
          />
        </View>
      )}
      {groups.map((group, groupIndex) => (
        <Fragment key={group.type}>
          <GroupPreview group={group} search={search} onOpen={() => onOpenGroup(group.type)} />
          {groupIndex === promptIndex && <RequirementPrompt text={text} search={search} />}
        </Fragment>
      ))}
    </ScrollBody>
  );
}
