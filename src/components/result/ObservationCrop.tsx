import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '@/src/lib/queries/photos';
import type { EvidenceImage } from '@/src/lib/api/generated/types.gen';
import { layOutCrop, type MarkedObservation, type Point } from '@/src/lib/investigations/marks';
import { colors, radius } from '@/src/theme';
import { Photo } from '../ui/Photo';
import { NumberBadge } from './NumberBadge';

export const CROP_DIAMETER = 52;

interface MagnifiedPhotoProps {
  image: EvidenceImage;
  point: Point;
  diameter: number;
}

/**
 * All crops of a photo share one decoded bitmap. On iOS that needs `allowDownscaling` off. Android
 * caches by view size, so every crop has the same layout and differs only in its transform.
 */
function MagnifiedPhoto({ image, point, diameter }: MagnifiedPhotoProps): ReactElement {
  const { uri } = usePhotoUri(image, 'full');
  const [isLoaded, setIsLoaded] = useState(false);
  const { left, top, width, height } = layOutCrop(image, point, CROP_DIAMETER);
  const transform = [
    { scale: diameter / CROP_DIAMETER },
    { translateX: left },
    { translateY: top },
  ];
  return (
    <Image
      testID="magnified-photo"
      source={uri}
      alt=""
      cachePolicy="memory"
      allowDownscaling={false}
      draggable={false}
      onLoad={() => setIsLoaded(true)}
      style={{
        width,
        height,
        transform,
        transformOrigin: 'left top',
        backgroundColor: isLoaded ? colors.photoMatte : undefined,
      }}
    />
  );
}

interface Props {
  observation: MarkedObservation;
  observations: MarkedObservation[];
  diameter?: number;
}

/**
 * The marked feature, magnified and numbered, or the whole photo when it has no point. When none of
 * `observations` has a point, all crops would look alike, so only the number is shown.
 */
export function ObservationCrop({
  observation,
  observations,
  diameter = CROP_DIAMETER,
}: Props): ReactElement {
  const { number, image, point } = observation;
  if (!observations.some((other) => other.point)) return <NumberBadge number={number} />;
  const size = { width: diameter, height: diameter };
  return (
    <View style={size}>
      <View style={[styles.window, size]}>
        {image && point && <MagnifiedPhoto image={image} point={point} diameter={diameter} />}
        {image && !point && <Photo photo={image} variant="thumbnail" style={size} />}
      </View>
      <NumberBadge number={number} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.input },
  badge: { position: 'absolute', top: -5, right: -6 },
});
