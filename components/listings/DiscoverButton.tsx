import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

/** The next action of a screen that has nothing to show. */
export function DiscoverButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button label={t('listings.discover')} onPress={() => router.dismissTo('/')} />;
}
