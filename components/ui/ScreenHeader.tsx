import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/core/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** The actions at the end of the header. */
  children?: ReactNode;
  /** Replaces navigating back, for a step inside one route. */
  onBack?: () => void;
}

export function ScreenHeader({ title, children, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-touch flex-1">
        <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onBack ?? goBack} />
      </View>
      <Text role="heading" variant="title" numberOfLines={1} className="shrink text-center">
        {title}
      </Text>
      <View className="min-w-touch flex-1 flex-row justify-end gap-2">{children}</View>
    </View>
  );
}
