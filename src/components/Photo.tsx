import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePhotoUri } from '@/src/hooks/usePhotoUri';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { colors } from '@/src/theme';
import { Icon } from './Icon';

interface Props {
  photo: PhotoReference;
  /** "thumbnail" and "cover" fill the frame; "zoomable" shows the whole photo at full resolution. */
  variant: 'thumbnail' | 'cover' | 'zoomable';
  style: StyleProp<ViewStyle>;
}

export function Photo({ photo, variant, style }: Props): ReactElement {
  const { uri, isUnavailable } = usePhotoUri(photo, variant === 'thumbnail' ? 'thumbnail' : 'full');
  const isZoomable = variant === 'zoomable';
  return (
    <View style={[styles.frame, !isZoomable && styles.placeholder, style]}>
      {isUnavailable && <Icon name="image-outline" size={24} color="textMuted" />}
      {uri !== undefined && (
        <Image
          testID="photo"
          source={{ uri }}
          alt=""
          // The file is already local, and a second copy would outlive sign-out.
          cachePolicy="memory"
          contentFit={isZoomable ? 'contain' : 'cover'}
          allowDownscaling={!isZoomable}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.input },
});
