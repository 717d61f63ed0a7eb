import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useExportBills } from '@/hooks/bills/useBillFiles';
import type { BillScope } from '@/hooks/bills/useBillList';

export function ExportBillsButton({ scope }: { scope: BillScope }): ReactElement {
  const { t } = useTranslation();
  const exportBills = useExportBills(scope);

  if (exportBills.isPending) {
    return (
      <View className="h-touch w-touch items-center justify-center">
        <Spinner />
      </View>
    );
  }
  return (
    <IconButton
      label={t('bills.csv.export')}
      icon={Download}
      onPress={() => exportBills.mutate()}
    />
  );
}
