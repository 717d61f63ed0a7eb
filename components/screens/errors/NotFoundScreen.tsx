import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      >
        <Button label={t('common.goToDiscover')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
