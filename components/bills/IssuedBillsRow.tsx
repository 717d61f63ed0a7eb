import { useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function IssuedBillsRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      label={t('bills.issued.title')}
      icon={ReceiptText}
      onPress={() => router.push('/owner/bills')}
    />
  );
}
