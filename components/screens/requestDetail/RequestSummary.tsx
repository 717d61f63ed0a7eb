import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequirementPhotos } from '@/components/requirements/RequirementPhotos';
import { RequirementStatusLine } from '@/components/requirements/RequirementStatusLine';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isRequirementActive, type Requirement } from '@/domain/requirements/requirement';
import { joinDetails } from '@/locales/format';
import { i18n } from '@/locales/i18n';

/** Longer text at heading size would push the replies off the screen. */
const MAX_HEADING_LENGTH = 140;

interface RequestSummaryProps {
  requirement: Requirement;
  now: number;
}

function describeReach(requirement: Requirement, now: number): string | null {
  const { storeName, radiusKm, reachedStoreCount, isFanOutComplete } = requirement;
  if (requirement.moderationStatus === 'hidden') return null;
  if (storeName !== null) return i18n.t('requirements.detail.sentToStore', { storeName });
  return !isFanOutComplete && isRequirementActive(requirement, now)
    ? i18n.t('requirements.detail.sending', { radiusKm })
    : i18n.t('requirements.detail.sentNearby', { count: reachedStoreCount, radiusKm });
}

export function RequestSummary({ requirement, now }: RequestSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { text, category, photoUrls, moderationStatus, moderationReason } = requirement;
  return (
    <View className="gap-2.5">
      <RequirementStatusLine requirement={requirement} now={now} />
      <Text
        variant="quote"
        selectable
        className={text.length > MAX_HEADING_LENGTH ? 'text-body' : 'text-heading'}
      >
        {text}
      </Text>
      <RequirementPhotos urls={photoUrls} category={category} />
      <Text variant="caption" tone="muted" aria-live="polite">
        {joinDetails(t(`categories.${category}`), describeReach(requirement, now))}
      </Text>
      {moderationStatus === 'hidden' && (
        <Notice
          icon={ShieldAlert}
          tone="danger"
          title={t('requirements.detail.hiddenTitle')}
          message={t('requirements.detail.hiddenMessage', {
            reason: t(`stores.moderationReasons.${moderationReason ?? 'other'}`),
          })}
        />
      )}
    </View>
  );
}
