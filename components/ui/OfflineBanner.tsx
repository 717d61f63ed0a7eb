import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/core/useIsOnline';
import { formatDateTime } from '@/locales/format';

import { Notice } from './Notice';

export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  const message = dataUpdatedAt
    ? t('common.offlineSavedAt', { time: formatDateTime(dataUpdatedAt) })
    : undefined;
  return (
    <Notice icon={WifiOff} title={t('common.offline')} message={message} className="mx-4 my-1" />
  );
}
