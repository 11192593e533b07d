import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri, getPhotoQueryKey } from '@/src/lib/queries/photos';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Photo } from '../ui/Photo';
import { PhotoViewer } from '../ui/PhotoViewer';
import { Touchable } from '../ui/Touchable';

/** A taller image is letterboxed, so that the question stays on the screen. */
const MIN_ASPECT_RATIO = 5 / 4;
/** A longer credit goes below the image, where it covers nothing. */
const MAX_BADGE_CREDIT_LENGTH = 20;

interface Props {
  challenge: Challenge;
}

/** Never cropped, because the scale bar is part of the evidence. */
export function ChallengeImage({ challenge }: Props): ReactElement {
  const { title, imageKey, imageCredit, imageWidth, imageHeight } = challenge;
  const photo = { storageKey: imageKey };
  const queryClient = useQueryClient();
  const { isUnavailable } = usePhotoUri(photo, 'full');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = Math.max(imageWidth / imageHeight, MIN_ASPECT_RATIO);
  const isCreditShort = imageCredit.length <= MAX_BADGE_CREDIT_LENGTH;

  function reloadImage(): void {
    void queryClient.refetchQueries({ queryKey: getPhotoQueryKey(photo, 'thumbnail') });
    void queryClient.refetchQueries({ queryKey: getPhotoQueryKey(photo, 'full') });
  }

  return (
    <>
      <Touchable
        aria-label={`Zoom in: ${title}. ${imageCredit}`}
        disabled={isUnavailable}
        onPress={() => setIsViewerOpen(true)}
      >
        <Photo photo={photo} variant="zoomable" style={[styles.photo, { aspectRatio }]} />
        <View style={styles.overlay}>
          {isCreditShort && <Badge label={imageCredit} isOverPhoto />}
          {!isUnavailable && (
            <View style={styles.zoomIcon}>
              <Icon name="expand-outline" size={16} />
            </View>
          )}
        </View>
      </Touchable>
      {!isCreditShort && (
        <AppText variant="footnote" color="textMuted" style={styles.credit}>
          {imageCredit}
        </AppText>
      )}
      {isUnavailable && (
        <Notice
          tone="warning"
          message="The image didn’t load."
          action={{ label: 'Retry', onPress: reloadImage }}
        />
      )}
      {isViewerOpen && (
        <PhotoViewer photos={[photo]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.md, backgroundColor: colors.input },
  // Legends, north arrows and scale bars are on the right.
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-start',
  },
  credit: { marginTop: -spacing.sm },
  zoomIcon: {
    marginTop: 'auto',
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
});
