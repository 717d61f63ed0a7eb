import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';

function LegalDocumentScreen({ name }: { name: 'terms' | 'privacy' | 'credits' }): ReactElement {
  const { t } = useTranslation();
  const sections = t(`legal.${name}.sections`, { returnObjects: true });
  return (
    <Screen>
      <ScreenHeader title={t(`legal.${name}.title`)} />
      <ScrollBody className="gap-6 pt-3">
        {sections.map(({ heading, body }) => (
          <View key={heading} className="gap-1.5">
            <Heading variant="title">{heading}</Heading>
            <Text tone="muted" selectable className="leading-6">
              {body}
            </Text>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalDocumentScreen name="terms" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalDocumentScreen name="privacy" />;
}

export function CreditsScreen(): ReactElement {
  return <LegalDocumentScreen name="credits" />;
}
