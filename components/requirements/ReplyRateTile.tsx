import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui/StatTile';
import { useReplyRate } from '@/hooks/requirements/useInbox';
import { formatNumber } from '@/locales/format';

export function ReplyRateTile(): ReactElement {
  const { t } = useTranslation();
  const { data: replyRate = null } = useReplyRate();
  const value = replyRate === null ? '–' : formatNumber(replyRate, { style: 'percent' });
  return <StatTile value={value} label={t('requirements.inbox.replyRate')} />;
}
