import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

const PAGE_NAMES = ['terms', 'privacy', 'about'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View className="-mb-4">
      <Text variant="caption" tone="muted" className="text-center">
        {t('legal.consent')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {PAGE_NAMES.map((name) => (
          <TextButton
            key={name}
            role="link"
            tone="foreground"
            label={t(`legal.${name}.link`)}
            onPress={() => router.push(`/legal/${name}`)}
          />
        ))}
      </View>
    </View>
  );
}
