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
import { Touchable } from './Touchable';

interface OpenSheet {
  onClose: () => void;
}

/** Counts `sheet` as open. Returns a function that counts it as closed. */
type RegisterSheet = (sheet: OpenSheet) => () => void;

const SheetContext = createContext<RegisterSheet | null>(null);
const TopSheetContext = createContext<OpenSheet | undefined>(undefined);

export function useRegisterSheet(): RegisterSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/**
 * Covers its parent while a Sheet is open, and closes that on a tap. It is a Touchable, so that a
 * double tap does not close the sheet that it opened.
 */
export function SheetCloseArea(): ReactElement | null {
  const topSheet = use(TopSheetContext);
  if (!topSheet) return null;
  return (
    <Touchable
      aria-hidden
      testID="sheet-close-area"
      onPress={topSheet.onClose}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * Fills the window. `children` are out of reach of touch and screen readers as soon as a Sheet is
 * mounted, which is some frames before its backdrop is.
 */
export function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  const isCovered = use(TopSheetContext) !== undefined;
  return (
    // A collapsable view would reparent the native screens whenever aria-hidden changes.
    <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
      {children}
      <SheetCloseArea />
    </View>
  );
}

/** Draws sheets above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);
  const registerSheet = useCallback<RegisterSheet>((sheet) => {
    setOpenSheets((sheets) => [...sheets, sheet]);
    return () => setOpenSheets((sheets) => sheets.filter((other) => other !== sheet));
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <TopSheetContext value={openSheets.at(-1)}>
        <BottomSheetModalProvider>
          <SheetUnderlay>{children}</SheetUnderlay>
        </BottomSheetModalProvider>
      </TopSheetContext>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  underlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
