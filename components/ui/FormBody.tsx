import { createContext, type ReactElement, type ReactNode, use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { Button } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';

/** Room below the cursor for the rest of the field, and its error, hint or row of suggestions. */
const FIELD_CLEARANCE = 72;

const KeepFieldVisibleContext = createContext((): void => undefined);

/** Returns a function to call when inserting content above the focused field of a `FormBody`. */
export function useKeepFieldVisible(): () => void {
  return use(KeepFieldVisibleContext);
}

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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrollPendingRef = useRef(false);

  function keepFieldVisible(): void {
    isScrollPendingRef.current = true;
  }

  // The scroll view follows the focused field when it resizes, but not when it moves.
  function handleContentLayout(): void {
    if (isScrollPendingRef.current) scrollRef.current?.assureFocusedInputVisible();
    isScrollPendingRef.current = false;
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - homeBarPadding + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View onLayout={handleContentLayout} className="gap-5 px-4 pb-6 pt-2">
          <KeepFieldVisibleContext value={keepFieldVisible}>{children}</KeepFieldVisibleContext>
        </View>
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
