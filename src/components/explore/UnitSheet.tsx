import {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { SHEET_HANDLE_HEIGHT, SheetModal } from '../ui/SheetModal';
import { SheetUnderlay } from '../ui/SheetProvider';

interface Props {
  /** A new value scrolls the sheet to its top. */
  contentKey: string;
  maxHeight: number;
  onHeightChange?: (height: number) => void;
  /** Must be stable: a new function remounts the footer. */
  onAttach: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Unlike Sheet, it has no backdrop, so the map above it stays visible and takes gestures. */
export function UnitSheet({
  contentKey,
  maxHeight,
  onHeightChange,
  onAttach,
  onClose,
  children,
}: Props): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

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
    <SheetModal
      containerComponent={SheetUnderlay}
      maxDynamicContentSize={maxHeight}
      footerComponent={renderFooter}
      onClose={onClose}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        testID="unit-sheet"
        onAccessibilityEscape={onClose}
        onContentSizeChange={(_width, height) =>
          onHeightChange?.(Math.min(height + SHEET_HANDLE_HEIGHT, maxHeight))
        }
      >
        <View style={[styles.content, { paddingBottom: footerHeight }]}>{children}</View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
