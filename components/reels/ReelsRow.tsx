import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useLiveReelCount } from '@/hooks/reels/useOwnReels';
import { useRunningUploads } from '@/state/reels';

/** My Store's link to the owner's reels. */
export function ReelsRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useLiveReelCount();
  const isUploading = useRunningUploads((uploads) => Object.values(uploads).some(Boolean));
  const countText = count ? t('reels.owner.liveCount', { count }) : undefined;
  return (
    <ListRow
      label={t('reels.title')}
      icon={Clapperboard}
      value={isUploading ? t('reels.owner.statuses.uploading') : countText}
      onPress={() => router.push('/owner/reels')}
    />
  );
}
