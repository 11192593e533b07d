import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/src/context/useRequiredContext';

/** Counts a sheet as open. Returns a function that counts it as closed. */
type RegisterSheet = () => () => void;

const SheetContext = createContext<RegisterSheet | null>(null);
const IsSheetOpenContext = createContext(false);

export function useRegisterSheet(): RegisterSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/** Fills the window, and hides `children` from screen readers while a Sheet covers them. */
export function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  return (
    // A collapsable view would reparent the native screens whenever aria-hidden changes.
    <View aria-hidden={use(IsSheetOpenContext)} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

/** Draws sheets above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <IsSheetOpenContext value={openSheetCount > 0}>
        <BottomSheetModalProvider>
          <SheetUnderlay>{children}</SheetUnderlay>
        </BottomSheetModalProvider>
      </IsSheetOpenContext>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  underlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
