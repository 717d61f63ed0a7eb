import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileButton } from '@/components/navigation/ProfileButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <SectionHeader title={t('tabs.discover')} className="px-4">
        <ProfileButton />
      </SectionHeader>
    </Screen>
  );
}
