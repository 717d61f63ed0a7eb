import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsModerator } from '@/hooks/moderation/useModerationQueue';
import { useProfile } from '@/hooks/users/useProfile';

/** The rows of Profile that open the blocked stores and, for a moderator, the queue. */
export function ModerationRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useProfile().blockedStoreIds.length;
  const { data: isModerator } = useIsModerator();
  return (
    <ListGroup>
      <ListRow
        label={t('moderation.block.listTitle')}
        icon={Ban}
        value={count > 0 ? t('listings.followingList.storeCount', { count }) : undefined}
        onPress={() => router.push('/blocked')}
      />
      {isModerator && (
        <ListRow
          label={t('moderation.queue.title')}
          icon={ShieldCheck}
          onPress={() => router.push('/moderation')}
        />
      )}
    </ListGroup>
  );
}
