import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/users/useProfile';

export function SavedAndFollowingRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useProfile().followedStoreIds.length;
  return (
    <ListGroup>
      <ListRow
        label={t('listings.saved.title')}
        icon={Bookmark}
        onPress={() => router.push('/saved')}
      />
      <ListRow
        label={t('listings.followingList.title')}
        icon={UserCheck}
        value={count > 0 ? t('listings.followingList.storeCount', { count }) : undefined}
        onPress={() => router.push('/following')}
      />
    </ListGroup>
  );
}
