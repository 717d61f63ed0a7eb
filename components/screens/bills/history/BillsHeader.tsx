import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileButton } from '@/components/navigation/ProfileButton';
import { Chip } from '@/components/ui/Chip';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { useProfile } from '@/hooks/users/useProfile';

import { BillCodeSheet } from './BillCodeSheet';

export function BillsHeader(): ReactElement {
  const { t } = useTranslation();
  const { billCode } = useProfile();
  const [isCodeShown, setIsCodeShown] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const buttonProps = { icon: QrCode, onPress: () => setIsCodeShown(true) };
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <Heading variant="display" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
        {t('bills.title')}
      </Heading>
      {isNarrow ? (
        <IconButton {...buttonProps} label={t('bills.codeTitle')} />
      ) : (
        <Chip {...buttonProps} label={billCode} accessibilityLabel={t('bills.codeTitle')} />
      )}
      <ProfileButton />
      {isCodeShown && <BillCodeSheet onClose={() => setIsCodeShown(false)} />}
    </View>
  );
}
