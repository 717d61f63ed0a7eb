import ListFilter from 'lucide-react-native/icons/list-filter';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { BillCodeSheet } from './BillCodeSheet';

export function NoBills(): ReactElement {
  const { t } = useTranslation();
  const [isCodeShown, setIsCodeShown] = useState(false);
  return (
    <EmptyState icon={ReceiptText} title={t('bills.emptyTitle')} message={t('bills.emptyMessage')}>
      <Button label={t('bills.showCode')} icon={QrCode} onPress={() => setIsCodeShown(true)} />
      {isCodeShown && <BillCodeSheet onClose={() => setIsCodeShown(false)} />}
    </EmptyState>
  );
}

export function NoMatchingBills({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={ListFilter}
      title={t('bills.filter.emptyTitle')}
      message={t(isOnline ? 'bills.filter.emptyMessage' : 'bills.filter.emptyOfflineMessage')}
    >
      <Button label={t('bills.filter.showAll')} variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
