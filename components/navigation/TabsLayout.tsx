import { Tabs } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Tab, TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();

  const tabs: Tab[] = [{ routeName: 'index', label: t('tabs.discover'), icon: Compass }];

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
    />
  );
}
