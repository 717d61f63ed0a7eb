import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useSupport } from '@/hooks/legal/useSupport';

const DOCUMENTS = [
  { name: 'terms', icon: FileText },
  { name: 'privacy', icon: ShieldCheck },
  { name: 'credits', icon: BookOpen },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { email, appVersion, composeEmail } = useSupport();
  return (
    <Screen>
      <ScreenHeader title={t('legal.about.title')} />
      <ScrollBody>
        <ListGroup>
          <ListRow label={t('legal.contactSupport')} icon={Mail} onPress={composeEmail} />
        </ListGroup>
        <ListGroup>
          {DOCUMENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              label={t(`legal.${name}.title`)}
              icon={icon}
              onPress={() => router.push(`/legal/${name}`)}
            />
          ))}
        </ListGroup>
        <View className="mt-2 gap-1">
          <Text selectable variant="caption" tone="muted" className="text-center">
            {email}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {t('legal.version', { version: appVersion })}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
