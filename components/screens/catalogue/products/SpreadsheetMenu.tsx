import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useExportProducts } from '@/hooks/products/useExportProducts';

/** The header button that leads to importing and exporting. */
export function SpreadsheetMenu(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const exportProducts = useExportProducts();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        label={t('catalogue.products.spreadsheet')}
        icon={FileSpreadsheet}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('catalogue.products.spreadsheet')} onClose={closeMenu}>
          <Text tone="muted">{t('catalogue.products.spreadsheetMessage')}</Text>
          <View className="gap-2">
            <Button
              label={t('catalogue.products.import')}
              icon={FileUp}
              onPress={() => {
                closeMenu();
                router.push('/owner/products/import');
              }}
            />
            <Button
              label={t('catalogue.products.export')}
              icon={FileDown}
              variant="secondary"
              isLoading={exportProducts.isPending}
              onPress={() => exportProducts.mutate(undefined, { onSuccess: closeMenu })}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
