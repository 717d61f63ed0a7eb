import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Store} size={22} tone="accent" />
      <Text variant="title" tone="accent">
        {t('common.appName')}
      </Text>
    </View>
  );
}
