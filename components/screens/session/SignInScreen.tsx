import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/session/useAuth';

import { GoogleButton } from './GoogleButton';
import { LegalLinks } from './LegalLinks';
import { Showcase } from './Showcase';
import { Wordmark } from './Wordmark';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  return (
    <Screen>
      <ScrollBody className="px-6">
        <Showcase />
        <Wordmark />
        <Heading variant="hero">{t('session.headline')}</Heading>
        <Text tone="muted" className="mb-3">
          {t('session.tagline')}
        </Text>
        {signIn.isError && (
          <Notice icon={CircleAlert} tone="danger" message={t('session.signInFailed')} />
        )}
        <GoogleButton onPress={() => signIn.mutate()} isLoading={signIn.isPending} />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
