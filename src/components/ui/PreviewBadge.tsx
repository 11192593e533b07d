import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '@/src/lib/queries/photos';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { spacing } from '@/src/theme';
import { Badge } from './Badge';

interface Props {
  photo: PhotoReference;
}

/** Shown while the thumbnail stands in for a full-size photo that could not be loaded. */
export function PreviewBadge({ photo }: Props): ReactElement | null {
  if (!usePhotoUri(photo, 'full').isPreview) return null;
  return (
    <View style={styles.row}>
      <Badge
        isOverPhoto
        icon="cloud-offline-outline"
        label="Preview. The full photo needs a connection."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'none' },
});
