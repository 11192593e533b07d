import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { Size } from '@/src/lib/investigations/marks';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { PreviewBadge } from './PreviewBadge';
import { ScreenHeader } from './ScreenHeader';

const HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm;

interface Props {
  currentPhoto?: PhotoReference | null;
  /** `topInset` is the height of `viewport` that the status bar and the header cover. */
  renderViewport: (viewport: Size, topInset: number) => ReactNode;
  headerContent: ReactNode;
  onClose: () => void;
  /** Shown below the viewport. */
  children?: ReactNode;
}

/** The base of the full-screen photo viewers. Open while it is mounted. */
export function ViewerModal({
  currentPhoto,
  renderViewport,
  headerContent,
  onClose,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On iOS this is a plain view. Collapsed, it would not receive the escape gesture. */}
      <GestureHandlerRootView
        testID="photo-viewer"
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <View testID="photo-viewport" onLayout={handleLayout} style={styles.viewport}>
          {viewport.width > 0 && renderViewport(viewport, insets.top + HEADER_HEIGHT)}
          <View style={[styles.header, { top: insets.top }]}>
            <ScreenHeader onClose={onClose}>{headerContent}</ScreenHeader>
            {currentPhoto && <PreviewBadge photo={currentPhoto} />}
          </View>
        </View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
  viewport: { flex: 1, overflow: 'hidden' },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
