import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { mergeClassNames } from './mergeClassNames';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 rounded-full border border-border bg-surface pl-4 pr-1',
        className,
      )}
    >
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        className="min-h-button min-w-0 flex-1"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon={X}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
