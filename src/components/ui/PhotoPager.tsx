import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { usePhotoUri } from '@/src/lib/queries/photos';
import type { Size } from '@/src/lib/investigations/marks';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { spacing } from '@/src/theme';
import { Badge } from './Badge';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

const MAX_HEIGHT_FRACTION = 0.4;
/** Leaves room around a panorama for the numbers of its marks. */
const MIN_HEIGHT = 200;

interface Props<PagedPhoto> {
  photos: PagedPhoto[];
  onOpen: (photoIndex: number) => void;
  renderOverlay?: (photo: PagedPhoto, frame: Size) => ReactNode;
}

function BlurredCopy({ photo }: { photo: PhotoReference }): ReactElement {
  const { uri } = usePhotoUri(photo, 'thumbnail');
  return <Image source={uri} alt="" cachePolicy="memory" blurRadius={24} style={styles.blurred} />;
}

/** Shows each photo whole, over a blurred copy that fills the rest of the frame. */
export function PhotoPager<PagedPhoto extends PhotoReference & Partial<Size>>({
  photos,
  onOpen,
  renderOverlay,
}: Props<PagedPhoto>): ReactElement | null {
  const window = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  if (photos.length === 0) return null;

  const width = layoutSize.width || window.width;
  const heightRatio = Math.max(...photos.map((photo) => (photo.height ?? 3) / (photo.width ?? 4)));
  const maxHeight = window.height * MAX_HEIGHT_FRACTION;
  const height = Math.round(Math.max(MIN_HEIGHT, Math.min(width * heightRatio, maxHeight)));
  const frame = { width, height };

  return (
    <View onLayout={handleLayout} style={{ height }}>
      <ScrollView
        testID="photo-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
      >
        {photos.map((photo, index) => (
          <View key={index} style={[styles.page, frame]}>
            <Touchable
              aria-label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() => onOpen(index)}
            >
              <BlurredCopy photo={photo} />
              <Photo photo={photo} variant="whole" style={frame} />
            </Touchable>
            {photos.length > 1 && (
              <View style={styles.counter}>
                <Badge label={`${index + 1} / ${photos.length}`} isOverPhoto />
              </View>
            )}
            {renderOverlay?.(photo, frame)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  blurred: { position: 'absolute', inset: 0, opacity: 0.5 },
  counter: { position: 'absolute', left: spacing.sm, top: spacing.sm, pointerEvents: 'none' },
});
