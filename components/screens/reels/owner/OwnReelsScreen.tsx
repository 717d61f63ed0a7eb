import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Reel } from '@/domain/reels/reel';
import { useNow } from '@/hooks/core/useNow';
import { useOwnReels, useRemoveReel } from '@/hooks/reels/useOwnReels';
import { useRunningUploads } from '@/state/reels';

import { OwnReelCard } from './OwnReelCard';

function RemovalSheet({ reel, onClose }: { reel: Reel; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const removeReel = useRemoveReel();
  const isUploading = useRunningUploads((uploads) => uploads[reel.id] !== undefined);
  const action = isUploading ? 'cancel' : 'remove';
  return (
    <ConfirmSheet
      title={t(`reels.owner.${action}Title`)}
      message={t(`reels.owner.${action}Message`)}
      confirmLabel={t(`reels.owner.${action}Confirmation`)}
      cancelLabel={isUploading ? t('reels.owner.keepUploading') : undefined}
      onConfirm={() => removeReel.mutate(reel, { onSuccess: onClose })}
      onClose={onClose}
      isPending={removeReel.isPending}
    />
  );
}

export function OwnReelsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const query = useOwnReels();
  const [reelToRemove, setReelToRemove] = useState<Reel | null>(null);

  return (
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
      <ScreenHeader title={t('reels.title')} />
      <PagedList
        query={query}
        items={query.data}
        renderItem={(reel) => (
          <OwnReelCard reel={reel} now={now} onRemove={() => setReelToRemove(reel)} />
        )}
        empty={
          <EmptyState
            icon={Clapperboard}
            title={t('reels.owner.emptyTitle')}
            message={t('reels.owner.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          label={t('reels.owner.add')}
          icon={Plus}
          onPress={() => router.push('/owner/reels/new')}
        />
      </ScreenFooter>
      {reelToRemove && <RemovalSheet reel={reelToRemove} onClose={() => setReelToRemove(null)} />}
    </Screen>
  );
}
