import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastState } from '@/hooks/core/useToast';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATIONS_MS = { success: 3000, error: 6000 };

/** Shows the current toast below the header's buttons, where the keyboard does not cover it. */
export function ToastHost(): ReactElement | null {
  const toast = useToastState((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    // Unlike `useAnnouncement`, this also speaks a repeated message.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="absolute inset-x-4 mt-16" style={{ top }}>
      <Touchable
        role="alert"
        label={toast.message}
        onPress={hideToast}
        className="min-h-button flex-row items-center gap-3 rounded-card bg-foreground px-4 py-3"
      >
        <Icon icon={toast.tone === 'error' ? CircleAlert : CircleCheck} tone="background" />
        <Text tone="background" className="flex-1 font-geist-medium">
          {toast.message}
        </Text>
      </Touchable>
    </View>
  );
}
