import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { hideToast, useToastState } from '@/hooks/core/useToast';

import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const DURATIONS_MS = { success: 3000, error: 6000 };

/** Shows the current toast beside the back button, clear of the keyboard and any sheet. */
export function ToastHost(): ReactElement | null {
  const toast = useToastState((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();

  useEffect(() => {
    if (!toast) return;
    // Unlike `useAnnouncement`, this also speaks a repeated message.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      pointerEvents="box-none"
      className={mergeClassNames(
        'absolute left-16 mt-2 items-center',
        isNarrow ? 'right-4' : 'right-16',
      )}
      style={{ top }}
    >
      <Touchable
        role="alert"
        label={toast.message}
        onPress={hideToast}
        className="min-h-touch max-w-full flex-row items-center gap-2 rounded-3xl bg-foreground px-4 py-2.5"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon
          icon={toast.tone === 'error' ? CircleAlert : CircleCheck}
          size={18}
          tone="background"
        />
        <Text variant="captionStrong" tone="background" className="shrink">
          {toast.message}
        </Text>
      </Touchable>
    </View>
  );
}
