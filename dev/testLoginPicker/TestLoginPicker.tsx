import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useColorScheme } from '@/hooks/core/useColorScheme';

import { type GoogleAccount, TEST_LOGINS } from '../testLogins';
import { usePickerState } from './testLoginSignIn';

const OPTIONS: { account: GoogleAccount; role: string; icon: LucideIcon }[] = [
  { account: TEST_LOGINS.shopper, role: 'Shopper', icon: ShoppingBag },
  { account: TEST_LOGINS.owner, role: 'Store owner', icon: Store },
  { account: TEST_LOGINS.newUser, role: 'New user', icon: UserPlus },
  { account: TEST_LOGINS.moderator, role: 'Moderator', icon: ShieldCheck },
];

/** It renders beside the app, outside its providers, so it is a `Modal` and not a `Sheet`. */
export function TestLoginPicker(): ReactElement | null {
  const scheme = useColorScheme();
  const { selectAccount } = usePickerState();
  if (!selectAccount) return null;

  const cancel = (): void => selectAccount(null);
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={cancel}>
      <ThemeScope scheme={scheme} className="flex-1 bg-black/50">
        <Pressable role="button" aria-label="Cancel" onPress={cancel} className="flex-1" />
        <View className="gap-4 rounded-t-3xl bg-background px-4 pb-14 pt-6">
          <View className="gap-1">
            <Text role="heading" variant="heading">
              Choose a test login
            </Text>
            <Text tone="muted">These accounts exist only in the local emulators.</Text>
          </View>
          <ListGroup>
            {OPTIONS.map(({ account, role, icon }) => (
              <ListRow
                key={account.id}
                icon={icon}
                label={account.displayName}
                value={role}
                onPress={() => selectAccount(account)}
              />
            ))}
          </ListGroup>
        </View>
      </ThemeScope>
    </Modal>
  );
}
