import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { usePhotoUri } from '@/src/lib/queries/photos';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { colors } from '@/src/theme';
import { Icon } from './Icon';

interface Props {
  photo: PhotoReference;
  /** "thumbnail" and "cover" fill the frame; the others show the whole photo, "zoomable" at full resolution. */
  variant: 'thumbnail' | 'cover' | 'whole' | 'zoomable';
  style: StyleProp<ViewStyle>;
}

export function Photo({ photo, variant, style }: Props): ReactElement {
  const { uri, isUnavailable } = usePhotoUri(photo, variant === 'thumbnail' ? 'thumbnail' : 'full');
  const [loadedImage, setLoadedImage] = useState<{ uri: string; aspectRatio: number }>();
  const [frameSize, handleLayout] = useLayoutSize();
  const isWhole = variant === 'whole' || variant === 'zoomable';
  return (
    <View
      onLayout={isWhole ? handleLayout : undefined}
      style={[styles.frame, !isWhole && styles.placeholder, style]}
    >
      {isUnavailable && <Icon name="image-outline" size={24} color="textMuted" />}
      {uri !== undefined && (
        <Image
          testID="photo"
          source={{ uri }}
          alt=""
          // The file is already local, and a second copy would outlive sign-out.
          cachePolicy="memory"
          contentFit={isWhole ? 'contain' : 'cover'}
          allowDownscaling={variant !== 'zoomable'}
          draggable={false}
          onLoad={({ source }) =>
            setLoadedImage({ uri, aspectRatio: source.width / source.height })
          }
          style={[
            isWhole && loadedImage
              ? fitContainer(loadedImage.aspectRatio, frameSize)
              : StyleSheet.absoluteFill,
            loadedImage?.uri === uri && styles.matte,
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.input },
  matte: { backgroundColor: colors.photoMatte },
});
