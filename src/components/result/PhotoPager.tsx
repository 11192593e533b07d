import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { colors } from '@/src/theme';
import { Photo } from '../Photo';
import { PhotoViewer } from '../PhotoViewer';
import { Touchable } from '../Touchable';

export const PAGER_HEIGHT = 300;

interface Props {
  photos: PhotoReference[];
  onIndexChange: (photoIndex: number) => void;
}

export function PhotoPager({ photos, onIndexChange }: Props): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function reportIndex({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    if (layoutMeasurement.width > 0)
      onIndexChange(Math.round(contentOffset.x / layoutMeasurement.width));
  }

  return (
    <View onLayout={handleLayout} style={styles.pager}>
      <ScrollView
        testID="photo-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => reportIndex(nativeEvent)}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={index}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo photo={photo} variant="cover" style={{ width, height: PAGER_HEIGHT }} />
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[colors.backdrop, 'transparent', 'transparent', colors.backdrop, colors.page]}
        locations={[0, 0.28, 0.55, 0.83, 1]}
        style={[StyleSheet.absoluteFill, styles.shade]}
      />
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { height: PAGER_HEIGHT },
  shade: { pointerEvents: 'none' },
});
