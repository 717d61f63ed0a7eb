import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { RADIUS_OPTIONS_KM, type RadiusKm } from '@/domain/geo/searchArea';
import { type InboxEntry, isEntryActive } from '@/domain/requirements/inboxEntry';
import { formatDuration, joinDetails } from '@/locales/format';
import { i18n } from '@/locales/i18n';

import { RequirementPhotos } from './RequirementPhotos';

function formatDistanceBand(bandKm: RadiusKm | null): string {
  const fromKm = RADIUS_OPTIONS_KM.filter((option) => option < (bandKm ?? Infinity)).at(-1);
  if (fromKm === undefined) return i18n.t('requirements.inbox.nearestBand', { toKm: bandKm });
  if (bandKm === null) return i18n.t('requirements.inbox.farthestBand', { fromKm });
  return i18n.t('requirements.inbox.band', { fromKm, toKm: bandKm });
}

interface EntrySummaryProps {
  entry: InboxEntry;
  now: number;
  isNew?: boolean;
  /** Truncates the requirement's text. */
  maxLineCount?: number;
  /** The icon buttons at the end of the first line. */
  children?: ReactNode;
}

/** All that a store learns about a requirement. */
export function EntrySummary({
  entry,
  now,
  isNew = false,
  maxLineCount,
  children,
}: EntrySummaryProps): ReactElement {
  const { t } = useTranslation();
  const timeLeft = isEntryActive(entry, now)
    ? t('requirements.inbox.timeLeft', { duration: formatDuration(entry.expiresAt - now) })
    : t('requirements.inbox.ended');

  return (
    <>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {isNew && <Badge label={t('requirements.new')} tone="accent" />}
          {entry.targetType === 'store' && (
            <Badge label={t('requirements.inbox.direct')} tone="success" />
          )}
          <Text variant="caption" tone="muted" className="shrink">
            {joinDetails(formatDistanceBand(entry.distanceBandKm), timeLeft)}
          </Text>
        </View>
        <View className="-my-3 -mr-3 flex-row">{children}</View>
      </View>
      <Text variant="quote" numberOfLines={maxLineCount}>
        {entry.text}
      </Text>
      <RequirementPhotos urls={entry.photoUrls} category={entry.category} />
    </>
  );
}
