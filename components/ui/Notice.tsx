import { useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TINT_CLASSES, type TintTone } from './Badge';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  tone?: TintTone;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A tinted line of status, with an optional action. Screen readers announce a problem. */
export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  className,
}: NoticeProps): ReactElement {
  const isAnnounced = useIsFocused() && (tone === 'danger' || tone === 'warning');
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 rounded-control px-3',
        TINT_CLASSES[tone],
        className,
      )}
    >
      <Icon icon={icon} size={16} tone={tone} />
      <View className="flex-1 flex-row flex-wrap gap-x-2 py-2.5">
        {title !== undefined && (
          <Text variant="captionStrong" tone={tone} className="shrink">
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="caption" tone={tone} className="shrink">
            {message}
          </Text>
        )}
      </View>
      {action && <TextButton label={action.label} tone={tone} onPress={() => action.onPress()} />}
    </View>
  );
}
