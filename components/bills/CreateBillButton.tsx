import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function CreateBillButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      label={t('bills.create.title')}
      icon={ScanLine}
      onPress={() => router.push('/owner/bills/new')}
    />
  );
}
