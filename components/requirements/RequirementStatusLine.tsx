import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import {
  getDisplayStatus,
  isRequirementActive,
  type Requirement,
} from '@/domain/requirements/requirement';
import { formatDuration, formatTimeAgo } from '@/locales/format';

const STATUS_TONES = {
  open: 'warning',
  answered: 'success',
  closed: 'muted',
  expired: 'muted',
  hidden: 'danger',
} as const;

interface RequirementStatusLineProps {
  requirement: Requirement;
  now: number;
}

/** The state, and the time left or, once the requirement has ended, its age. */
export function RequirementStatusLine({
  requirement,
  now,
}: RequirementStatusLineProps): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(requirement, now);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge label={t(`requirements.statuses.${status}`)} tone={STATUS_TONES[status]} />
      <Text variant="caption" tone="muted">
        {isRequirementActive(requirement, now)
          ? t('requirements.expiresIn', { duration: formatDuration(requirement.expiresAt - now) })
          : t('requirements.posted', { time: formatTimeAgo(requirement.createdAt, now) })}
      </Text>
    </View>
  );
}
