import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextInput } from '@/components/ui/TextInput';
import { ITEM_NAME_MAX_LENGTH } from '@/domain/bills/bill';

interface ItemSearchInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function ItemSearchInput({
  text,
  onChangeText,
  onSubmit,
}: ItemSearchInputProps): ReactElement {
  const { t } = useTranslation();
  const label = t('bills.create.searchItems');
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Search} size={18} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => text.trim() !== '' && onSubmit()}
        maxLength={ITEM_NAME_MAX_LENGTH}
        autoCorrect={false}
        returnKeyType="next"
        className="min-h-button min-w-0 flex-1"
      />
    </View>
  );
}
