import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/core/useHardwareBack';

import { useRegisterSheet } from './SheetHost';
import { Text } from './Text';
import { ThemeScope, useScopeScheme, useThemeColors } from './ThemeScope';

const BACKGROUND_SHAPE = {
  borderRadius: 0,
  borderTopLeftRadius: 24,
  borderTopRightRadius: 24,
  borderWidth: 1,
  borderBottomWidth: 0,
};

export const IsInSheetContext = createContext(false);

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A modal view hides only its siblings from VoiceOver, and this one is the navigator's sibling. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View aria-modal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useThemeColors();
  // The content renders in a portal, outside the scope in which the sheet was opened.
  const scheme = useScopeScheme();
  const { top, bottom } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useHardwareBack(onClose);
  useRegisterSheet();
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The library also reports a dismissal after unmounting, when another sheet may be open.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      topInset={top + PAGE_MARGIN}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={[
        BACKGROUND_SHAPE,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
      handleIndicatorStyle={{ backgroundColor: colors.muted }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeScope
          scheme={scheme}
          collapsable={false}
          onAccessibilityEscape={onClose}
          className="gap-4 px-4 pt-1"
          style={{ paddingBottom: bottom + PAGE_MARGIN }}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
