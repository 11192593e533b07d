import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '@/src/lib/drafts/draft';
import { radius, spacing } from '@/src/theme';
import { Badge } from '../ui/Badge';
import { Photo } from '../ui/Photo';
import { Touchable } from '../ui/Touchable';

export const TILE_HEIGHT = 96;

interface Props {
  photo: DraftPhoto;
  photoNumber: number;
  label: string;
  onPress: () => void;
  /** A control for the top right corner. */
  children?: ReactNode;
}

export function PhotoTile({ photo, photoNumber, label, onPress, children }: Props): ReactElement {
  return (
    <View>
      <Touchable aria-label={label} onPress={onPress}>
        <Photo photo={photo} variant="thumbnail" style={styles.photo} />
        <View style={styles.number}>
          <Badge label={String(photoNumber)} isOverPhoto />
        </View>
      </Touchable>
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { height: TILE_HEIGHT, borderRadius: radius.md },
  number: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  corner: { position: 'absolute', top: 0, right: 0 },
});
