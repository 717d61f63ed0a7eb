import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { ThemeScope, useScopeScheme } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { FLOATING_SHADOW, THEME_COLORS } from '@/constants/theme';

const MIN_BOTTOM_MARGIN = 12;

export interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
  unreadCount?: number;
  /** The tab's screen is dark in both schemes. */
  isDark?: boolean;
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { label, icon, unreadCount = 0 } = tab;
  const tone = isSelected ? 'foreground' : 'muted';
  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? t('common.unread', { label, count: unreadCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-w-touch shrink grow items-center justify-center gap-1 px-0.5 py-2.5"
    >
      <View>
        <Icon icon={icon} size={22} tone={tone} />
        <CountBadge count={unreadCount} className="absolute -top-1.5 left-3.5" />
      </View>
      <Text
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mergeClassNames(
          'text-label',
          isSelected ? 'font-geist-bold' : 'font-geist-medium',
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The floating pill. It reports its height so that screens can keep content clear of it. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isNarrow = useIsNarrowWindow();
  const appScheme = useScopeScheme();
  const selectedTab = tabs.find((tab) => tab.routeName === state.routes[state.index]?.name);
  const scheme = selectedTab?.isDark ? 'dark' : appScheme;
  const backgroundColor = THEME_COLORS[scheme].background;

  // The event is what makes the selected tab's list scroll to the top.
  function selectTab({ routeName }: Tab): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <ThemeScope
      scheme={scheme}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className={mergeClassNames('absolute inset-x-0 bottom-0', isNarrow ? 'px-1.5' : 'px-3')}
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <LinearGradient
        colors={[`${backgroundColor}00`, backgroundColor]}
        locations={[0, 0.7]}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      <View
        role="tablist"
        className="flex-row justify-center rounded-full border border-border bg-surface px-2"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={tab === selectedTab}
            onPress={() => selectTab(tab)}
          />
        ))}
      </View>
    </ThemeScope>
  );
}
