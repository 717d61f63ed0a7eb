import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/hooks/users/useProfile';

/** The user's initial in a tab's header, which opens Profile. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [initial = ''] = useProfile().displayName;
  return (
    <Touchable
      label={t('common.profile')}
      onPress={() => router.push('/profile')}
      className="h-touch w-touch items-center justify-center rounded-full bg-foreground"
    >
      <Text variant="bodyStrong" tone="background">
        {initial.toUpperCase()}
      </Text>
    </Touchable>
  );
}
