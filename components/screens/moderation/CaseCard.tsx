import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RequirementPhotos } from '@/components/requirements/RequirementPhotos';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getListingHref } from '@/domain/listings/listing';
import { type ModerationCase, rankReasons } from '@/domain/moderation/moderationCase';
import { formatNumber, formatTimeAgo, joinDetails } from '@/locales/format';

import { CaseActions } from './CaseActions';
import { CaseVideo } from './CaseVideo';

interface CaseProps {
  moderationCase: ModerationCase;
}

function StatusBadge({ moderationCase: { status, hiddenReason } }: CaseProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'open') return null;
  if (status === 'hidden') {
    const reason = t(`stores.moderationReasons.${hiddenReason ?? 'other'}`);
    return <Badge label={t('moderation.queue.hiddenAs', { reason })} tone="danger" />;
  }
  const tone = status === 'restored' ? 'success' : 'muted';
  return <Badge label={t(`moderation.queue.statuses.${status}`)} tone={tone} />;
}

/** Opens the item as it is now, while it is public. */
function ViewButton({ moderationCase }: CaseProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { targetType: type, targetId: sourceId, status } = moderationCase;
  if (type === 'requirement' || status === 'hidden' || status === 'deleted') return null;
  return (
    <TextButton
      label={t('moderation.queue.view')}
      tone="accent"
      onPress={() => router.push(getListingHref({ type, sourceId }))}
      className="-my-3 -mr-1.5"
    />
  );
}

/** Its mutation belongs to one case, so a recycling list gives it that case's `key`. */
export function CaseCard({ moderationCase, now }: CaseProps & { now: number }): ReactElement {
  const { t } = useTranslation();
  const { targetType, snapshot, status, updatedAt } = moderationCase;
  const { title, text, imageUrls, videoUrl, category, storeName } = snapshot;

  return (
    <Card role="group" aria-label={title || text} className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {joinDetails(
            t(`moderation.types.${targetType}`),
            targetType !== 'store' && storeName,
            formatTimeAgo(updatedAt, now),
          )}
        </Text>
        <ViewButton moderationCase={moderationCase} />
      </View>
      <View className="gap-1">
        {title !== '' && <Text variant="title">{title}</Text>}
        {text !== '' && <Text variant={title === '' ? 'quote' : 'body'}>{text}</Text>}
      </View>
      {videoUrl !== null && <CaseVideo videoUrl={videoUrl} snapshot={snapshot} />}
      {videoUrl === null && imageUrls.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <RequirementPhotos urls={imageUrls} category={category} />
        </ScrollView>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        <StatusBadge moderationCase={moderationCase} />
        {rankReasons(moderationCase).map(({ reason, count }) => (
          <Badge
            key={reason}
            label={joinDetails(t(`moderation.reasons.${reason}`), formatNumber(count))}
            tone={status === 'open' ? 'warning' : 'muted'}
          />
        ))}
      </View>
      <CaseActions moderationCase={moderationCase} />
    </Card>
  );
}
