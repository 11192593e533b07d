import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '@/src/lib/drafts/draft';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { PhotoViewer } from '../ui/PhotoViewer';
import { Touchable } from '../ui/Touchable';

/** With more photos than this, their thumbnails leave no room for the add button's text. */
const MAX_PHOTO_COUNT_FOR_LABEL = 3;

interface Props {
  photos: DraftPhoto[];
  height: number;
  isImporting: boolean;
  /** Absent when no photo may be added. */
  onAdd?: () => void;
  onRemove: (photo: DraftPhoto) => void;
}

/** The selected photo. Several photos also get a row of thumbnails, which takes some of `height`. */
export function PhotoGallery({
  photos,
  height,
  isImporting,
  onAdd,
  onRemove,
}: Props): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState(photos.length - 1);
  const [overlay, setOverlay] = useState<'viewer' | 'removal' | null>(null);
  const selectedPhoto = photos[selectedIndex];
  if (!selectedPhoto) return null;
  const hasThumbnails = photos.length > 1;
  const photoHeight = hasThumbnails ? height - spacing.xxl : height;

  return (
    <View>
      <Touchable
        aria-label={`View photo ${selectedIndex + 1}`}
        onPress={() => setOverlay('viewer')}
      >
        <Photo
          photo={selectedPhoto}
          variant="thumbnail"
          style={[styles.photo, { height: photoHeight }]}
        />
      </Touchable>
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-outline"
          label={`Remove photo ${selectedIndex + 1}`}
          onPress={() => setOverlay('removal')}
        />
      </View>
      <View style={hasThumbnails ? styles.strip : styles.overPhoto}>
        {hasThumbnails &&
          photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              role="radio"
              aria-label={`Photo ${index + 1}`}
              aria-checked={index === selectedIndex}
              haptic="selection"
              onPress={() => setSelectedIndex(index)}
            >
              <Photo
                photo={photo}
                variant="thumbnail"
                style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
              />
            </Touchable>
          ))}
        {onAdd && (
          <Touchable
            aria-label="Add photo"
            aria-busy={isImporting}
            disabled={isImporting}
            onPress={onAdd}
            style={styles.addButton}
          >
            {isImporting ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon name="add" color="accent" />
            )}
            {photos.length <= MAX_PHOTO_COUNT_FOR_LABEL && (
              <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.addLabel}>
                Add photo
              </AppText>
            )}
          </Touchable>
        )}
      </View>
      {overlay === 'viewer' && (
        <PhotoViewer
          photos={photos}
          initialIndex={selectedIndex}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'removal' && (
        <ConfirmDialog
          title="Remove this photo?"
          message="If you took it in Handlens, it is not in your photo library."
          confirmLabel="Remove"
          onConfirm={() => onRemove(selectedPhoto)}
          onClose={() => setOverlay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.lg },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  strip: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  overPhoto: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  thumbnail: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radius.md,
    opacity: 0.7,
  },
  selectedThumbnail: { borderColor: colors.accent, borderWidth: 3, opacity: 1 },
  addButton: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.glass,
  },
  addLabel: { paddingHorizontal: spacing.xs },
});
