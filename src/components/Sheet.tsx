import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegisterSheet } from '@/src/context/SheetContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useBackButton } from '@/src/hooks/useBackButton';
import { colors, FADE_DURATION_MS, radius, spacing } from '@/src/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ANIMATION_CONFIG = { duration: FADE_DURATION_MS };

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.72} />
  );
}

/**
 * Open while it is mounted. It is not a native modal, so one of its actions can open a dialog or
 * the camera: iOS presents nothing while another native modal is closing.
 */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const registerSheet = useRegisterSheet();
  useBackButton(onClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useEffect(() => registerSheet(), [registerSheet]);

  function handleDismiss(): void {
    // The library also reports a dismissal after unmounting, when another overlay may be open.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView testID="sheet" onAccessibilityEscape={onClose}>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close sheet" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
