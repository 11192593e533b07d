import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PHOTO_LIMITS, type DraftPhoto } from '@/src/lib/drafts/draft';
import { colors, getCircleStyle, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { PhotoViewer } from '../ui/PhotoViewer';
import { Touchable } from '../ui/Touchable';
import { PhotoTile, TILE_HEIGHT } from './PhotoTile';
import { TileGrid } from './TileGrid';

interface Props {
  photos: DraftPhoto[];
  isImporting: boolean;
  onAdd: () => void;
  onRemove: (photoId: string) => void;
}

export function PhotoGrid({ photos, isImporting, onAdd, onRemove }: Props): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);
  return (
    <View>
      <TileGrid>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={index + 1}
            label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => setPhotoIdToRemove(photo.id)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </PhotoTile>
        ))}
        {photos.length < PHOTO_LIMITS.deep && (
          <Touchable
            aria-label="Add a photo"
            aria-busy={isImporting}
            disabled={isImporting}
            onPress={onAdd}
            style={styles.addTile}
          >
            {isImporting ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon name="add" size={24} color="accent" />
            )}
            <AppText variant="caption" color="accent">
              {isImporting ? 'Adding' : 'Add'}
            </AppText>
          </Touchable>
        )}
      </TileGrid>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
      {photoIdToRemove !== null && (
        <ConfirmDialog
          title="Remove this photo?"
          message="If you took it in Handlens, this is the only copy."
          confirmLabel="Remove"
          onConfirm={() => onRemove(photoIdToRemove)}
          onClose={() => setPhotoIdToRemove(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    ...getCircleStyle(24),
    backgroundColor: colors.glass,
  },
  addTile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
