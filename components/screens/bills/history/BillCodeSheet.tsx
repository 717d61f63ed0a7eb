import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillCodeCard } from '@/components/profile/BillCodeCard';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export function BillCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('bills.codeTitle')} onClose={onClose}>
      <BillCodeCard />
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
