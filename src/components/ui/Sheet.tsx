import {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { spacing } from '@/src/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { SheetCloseArea, useRegisterSheet } from './SheetProvider';

interface Props {
  title: string;
  /** Shown above the title. */
  overline?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The library's backdrop only dims: it lets touches through until the opening animation starts. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        pressBehavior="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.72}
      />
      <SheetCloseArea />
    </>
  );
}

/** A titled sheet over a backdrop. Open while it is mounted. */
export function Sheet({ title, overline, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + spacing.xs, spacing.lg);
  const registerSheet = useRegisterSheet();
  const handleClose = useEffectEvent(onClose);
  useAnnouncement(title);

  useEffect(() => registerSheet({ onClose: () => handleClose() }), [registerSheet]);

  return (
    <SheetModal topInset={insets.top + spacing.lg} backdropComponent={Backdrop} onClose={onClose}>
      <BottomSheetScrollView
        testID="sheet"
        // With the keyboard open, the default would capture the first tap in a child's dialog.
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onClose}
      >
        <View style={[styles.content, { paddingBottom }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              {overline}
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
            </View>
            <IconButton icon="close" label="Close sheet" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titles: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
