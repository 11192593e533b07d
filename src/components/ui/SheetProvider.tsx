import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/src/context/useRequiredContext';

/** Counts a sheet as open. Returns a function that counts it as closed. */
type RegisterSheet = () => () => void;

const SheetContext = createContext<RegisterSheet | null>(null);

export function useRegisterSheet(): RegisterSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}

interface Props {
  children: ReactNode;
}

/** Draws sheets above `children`, which are hidden from screen readers while a sheet is open. */
export function SheetProvider({ children }: Props): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens whenever aria-hidden changes. */}
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
