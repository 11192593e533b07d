import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { colors } from '@/src/theme';
import { Badge } from './Badge';
import { Photo } from './Photo';
import { PreviewBadge } from './PreviewBadge';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  photos: PhotoReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen, with pinch and double-tap zoom. Open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const currentPhoto = photos[photoIndex];
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView testID="photo-viewer" onLayout={handleLayout} style={styles.viewer}>
        {size.width > 0 && (
          <Gallery
            data={photos}
            initialIndex={initialIndex}
            onIndexChange={setPhotoIndex}
            renderItem={(photo) => <Photo photo={photo} variant="zoomable" style={size} />}
          />
        )}
        <View style={[styles.header, { top: insets.top }]}>
          <ScreenHeader onClose={onClose}>
            {photos.length > 1 && (
              <Badge label={`${photoIndex + 1} / ${photos.length}`} isOverPhoto />
            )}
          </ScreenHeader>
          {currentPhoto && <PreviewBadge photo={currentPhoto} />}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
