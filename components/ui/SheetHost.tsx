import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Hides the host's screens from screen readers while the calling component is mounted. */
export function useRegisterSheet(): void {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

/** Renders every `Sheet` above `children`. TalkBack ignores `aria-modal`, so it also hides them. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}
