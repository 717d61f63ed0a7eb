import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { Button } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';

/** Room for the error or hint below the focused field. */
const FIELD_CLEARANCE = 48;

interface FormBodyProps {
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  isSubmitDisabled?: boolean;
}

/**
 * A form's fields and its submit button. Both the focused field and the button stay above the
 * keyboard. Offline, the button is disabled with a message.
 */
export function FormBody({
  children,
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled = false,
}: FormBodyProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBarPadding = Math.max(0, bottom - PAGE_MARGIN);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - homeBarPadding + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: homeBarPadding }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {!isOnline && (
            <Text variant="caption" tone="muted" className="text-center">
              {t('refusals.offline')}
            </Text>
          )}
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled || !isOnline}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
