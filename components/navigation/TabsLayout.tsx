import { Tabs } from 'expo-router/js-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotifications } from '@/hooks/notifications/useNotifications';
import { useProfile } from '@/hooks/users/useProfile';

import { type Tab, TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { storeId } = useProfile();
  const unreadReplies = useUnreadNotifications('replies');
  const unreadEntries = useUnreadNotifications('inbox');

  const tabs: Tab[] = [
    { routeName: 'index', label: t('tabs.discover'), icon: Compass },
    { routeName: 'reels', label: t('tabs.reels'), icon: Clapperboard, isDark: true },
    { routeName: 'search', label: t('tabs.search'), icon: Search },
    {
      routeName: 'requests',
      label: t('tabs.requests'),
      icon: MessageCircle,
      unreadCount: unreadReplies.length,
    },
    { routeName: 'bills', label: t('tabs.bills'), icon: ReceiptText },
  ];
  if (storeId !== null) {
    tabs.push({
      routeName: 'my-store',
      label: t('tabs.myStore'),
      icon: StoreIcon,
      unreadCount: unreadEntries.length,
    });
  }

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
    />
  );
}
