import { BottomSheetModal, type BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useBackButton } from '@/src/hooks/useBackButton';
import { colors, FADE_DURATION_MS, radius } from '@/src/theme';

export const SHEET_HANDLE_HEIGHT = 24;

const ANIMATION_CONFIG = { duration: FADE_DURATION_MS };

interface Props extends BottomSheetModalProps {
  onClose: () => void;
}

/**
 * The base of every sheet, open while it is mounted. It is not a native modal, so one of its actions
 * can open a dialog or the camera: iOS presents nothing while another native modal is closing.
 */
export function SheetModal({ onClose, ...modalProps }: Props): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    const sheet = sheetRef.current;
    sheet?.present();
    // Unmounting alone leaves the sheet in its portal if the opening animation has not started.
    return () => sheet?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The library also reports a dismissal after unmounting, when another overlay may be open.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      {...modalProps}
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    />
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
  handle: { height: SHEET_HANDLE_HEIGHT },
  handleIndicator: { width: 40, backgroundColor: colors.borderStrong },
});
