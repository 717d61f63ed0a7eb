import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-12">
      <View className="mb-1 h-20 w-20 items-center justify-center rounded-3xl bg-subtle">
        <Icon icon={icon} size={36} />
      </View>
      <Heading className="text-center">{title}</Heading>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      <View className="mt-2 gap-2.5 self-stretch">{children}</View>
    </View>
  );
}
