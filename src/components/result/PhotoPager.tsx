import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { colors } from '@/src/theme';
import { Photo } from '../ui/Photo';
import { PhotoViewer } from '../ui/PhotoViewer';
import { Touchable } from '../ui/Touchable';

interface Props {
  photos: PhotoReference[];
  height: number;
  onIndexChange: (photoIndex: number) => void;
}

export function PhotoPager({ photos, height, onIndexChange }: Props): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function reportIndex({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    if (layoutMeasurement.width > 0)
      onIndexChange(Math.round(contentOffset.x / layoutMeasurement.width));
  }

  return (
    <View onLayout={handleLayout} style={{ height }}>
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
            <Photo photo={photo} variant="cover" style={{ width, height }} />
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[colors.backdrop, 'transparent']}
        style={[styles.shade, styles.topShade]}
      />
      <LinearGradient
        colors={['transparent', colors.backdrop, colors.page]}
        locations={[0, 0.6, 1]}
        style={[styles.shade, styles.bottomShade]}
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
  shade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topShade: { top: 0, height: 84 },
  bottomShade: { bottom: 0, height: 128 },
});
