import { useRouter } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplaceBillCodeRow } from '@/components/bills/ReplaceBillCodeRow';
import { ModerationRows } from '@/components/moderation/ModerationRows';
import { BillCodeCard } from '@/components/profile/BillCodeCard';
import { DeleteAccountRow } from '@/components/screens/account/DeleteAccountRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useProfile } from '@/hooks/users/useProfile';

import { AppearanceRow } from './AppearanceRow';
import { EditNameButton } from './EditNameButton';
import { LocationRow } from './LocationRow';
import { SavedAndFollowingRows } from './SavedAndFollowingRows';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { storeId } = useProfile();

  return (
    <Screen>
      <ScreenHeader title={t('common.profile')}>
        <EditNameButton />
      </ScreenHeader>
      <ScrollBody>
        <BillCodeCard />
        <SavedAndFollowingRows />
        <ListGroup>
          <LocationRow />
          <AppearanceRow />
          <ReplaceBillCodeRow />
          {storeId === null && (
            <ListRow
              label={t('stores.create')}
              icon={StoreIcon}
              onPress={() => router.push('/owner/create')}
            />
          )}
        </ListGroup>
        <ModerationRows />
        <ListGroup>
          <ListRow
            label={t('legal.about.title')}
            icon={LifeBuoy}
            onPress={() => router.push('/legal/about')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
