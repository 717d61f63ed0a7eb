import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverButton } from '@/components/listings/DiscoverButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Exclusion } from '@/domain/moderation/exclusion';

import { BlockSheet, type NamedStore } from './BlockSheet';
import { UnblockButton } from './UnblockButton';

interface ExcludedContentProps {
  exclusion: Exclusion;
  store: NamedStore;
}

function ReportedContent({ exclusion, store }: ExcludedContentProps): ReactElement {
  const { t } = useTranslation();
  const [isBlocking, setIsBlocking] = useState(false);
  const titleKey = exclusion === 'storeReported' ? 'storeDoneTitle' : 'doneTitle';
  return (
    <EmptyState
      icon={Flag}
      title={t(`moderation.report.${titleKey}`)}
      message={t('moderation.report.doneMessage')}
    >
      <DiscoverButton />
      <Button
        label={t('moderation.block.action', { storeName: store.name })}
        variant="secondary"
        onPress={() => setIsBlocking(true)}
      />
      {isBlocking && <BlockSheet store={store} onClose={() => setIsBlocking(false)} />}
    </EmptyState>
  );
}

/** Replaces the screen of a store or an item that the user has blocked or reported. */
export function ExcludedContent({ exclusion, store }: ExcludedContentProps): ReactElement {
  const { t } = useTranslation();
  if (exclusion !== 'storeBlocked') return <ReportedContent exclusion={exclusion} store={store} />;
  return (
    <EmptyState
      icon={Ban}
      title={t('moderation.block.doneTitle')}
      message={t('moderation.block.doneMessage')}
    >
      <DiscoverButton />
      <UnblockButton storeId={store.id} />
    </EmptyState>
  );
}
