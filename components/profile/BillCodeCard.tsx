import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useProfile } from '@/hooks/users/useProfile';

const QR_CODE_SIZE = 136;

/** The user's name and bill code. The QR code holds the bare code. */
export function BillCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, billCode } = useProfile();
  return (
    <Card className="items-center gap-2 py-5">
      <Text variant="heading" className="text-center">
        {displayName}
      </Text>
      {/* Scanners need dark modules inside a light margin, so both themes use the light colours. */}
      <ThemeScope scheme="light" aria-hidden className="rounded-card bg-surface p-5">
        <QrCode errorCorrection="H" value={billCode} size={QR_CODE_SIZE} />
      </ThemeScope>
      <Text
        selectable
        variant="display"
        aria-label={t('profile.billCodeLabel', { characters: [...billCode].join(' ') })}
        className="tracking-[5px]"
      >
        {billCode}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {t('profile.billCodeHint')}
      </Text>
    </Card>
  );
}
