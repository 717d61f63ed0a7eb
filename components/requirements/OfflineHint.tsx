import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** Says why the button next to it is disabled. */
export function OfflineHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t('refusals.offline')}
    </Text>
  );
}
