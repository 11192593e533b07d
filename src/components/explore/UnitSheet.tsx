import {
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/src/hooks/useBackButton';
import { colors, FADE_DURATION_MS, radius, spacing } from '@/src/theme';
import { Button } from '../Button';

const ANIMATION_CONFIG = { duration: FADE_DURATION_MS };
const HANDLE_HEIGHT = 24;

interface Props {
  unitId: string;
  maxHeight: number;
  onHeightChange?: (height: number) => void;
  /** Must be stable: a new function remounts the footer. */
  onAttach: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Unlike Sheet, it has no backdrop, so the map above it stays visible and takes gestures. */
export function UnitSheet({
  unitId,
  maxHeight,
  onHeightChange,
  onAttach,
  onClose,
  children,
}: Props): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const sheetRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useBackButton(onClose);

  useEffect(() => {
    sheetRef.current?.present();
  }, []);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [unitId]);

  const renderFooter = useCallback(
    (footerProps: BottomSheetFooterProps) => (
      <BottomSheetFooter {...footerProps}>
        <LinearGradient
          colors={['transparent', colors.sheet]}
          locations={[0, 0.14]}
          style={[styles.footer, { paddingBottom }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Button label="Attach to investigation" icon="link" onPress={onAttach} />
        </LinearGradient>
      </BottomSheetFooter>
    ),
    [paddingBottom, onAttach],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      maxDynamicContentSize={maxHeight}
      animationConfigs={ANIMATION_CONFIG}
      footerComponent={renderFooter}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      // The ref is null for the dismissal that the library reports after unmounting.
      onDismiss={() => sheetRef.current && onClose()}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        testID="unit-sheet"
        onAccessibilityEscape={onClose}
        onContentSizeChange={(_width, height) =>
          onHeightChange?.(Math.min(height + HANDLE_HEIGHT, maxHeight))
        }
      >
        <View style={[styles.content, { paddingBottom: footerHeight }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: radius.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: { height: HANDLE_HEIGHT },
  handleIndicator: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
