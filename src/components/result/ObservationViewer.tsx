import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { EvidenceImage } from '@/src/lib/api/generated/types.gen';
import type { MarkedObservation } from '@/src/lib/investigations/marks';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ViewerModal } from '../ui/ViewerModal';
import { ZoomableMarkedPhoto } from './ZoomableMarkedPhoto';

/** Previous and Next step through the items of the same kind. */
export interface ViewerTarget {
  kind: 'photo' | 'observation';
  /** From 1. */
  number: number;
}

interface Props {
  images: EvidenceImage[];
  observations: MarkedObservation[];
  target: ViewerTarget;
  onChange: (target: ViewerTarget | null) => void;
}

/** Full screen: one photo with its marks, or one observation in a spotlight. */
export function ObservationViewer({ images, observations, target, onChange }: Props): ReactElement {
  const [areMarksVisible, setAreMarksVisible] = useState(true);

  const isObservation = target.kind === 'observation';
  const observation = isObservation ? observations[target.number - 1] : undefined;
  const image = isObservation ? observation?.image : images[target.number - 1];
  const itemCount = isObservation ? observations.length : images.length;
  const title = `${isObservation ? 'Observation' : 'Photo'} ${target.number} of ${itemCount}`;
  const hasMarks = observations.some((other) => other.point && other.image?.id === image?.id);
  useAnnouncement(observation ? `${title}. ${observation.text}` : title);

  function moveTarget(offset: -1 | 1): void {
    const number = target.number + offset;
    if (number >= 1 && number <= itemCount) onChange({ ...target, number });
  }

  return (
    <ViewerModal
      currentPhoto={image}
      renderViewport={(viewport, topInset) =>
        image && (
          <ZoomableMarkedPhoto
            key={image.id}
            image={image}
            viewport={viewport}
            topInset={topInset}
            observations={observations}
            focusPoint={observation?.point ?? null}
            areMarksVisible={areMarksVisible}
            onOpenObservation={(number) => onChange({ kind: 'observation', number })}
            onSwipe={moveTarget}
          />
        )
      }
      headerContent={
        hasMarks && (
          <Button
            isCompact
            variant="secondary"
            icon={areMarksVisible ? 'eye-off-outline' : 'eye-outline'}
            label={areMarksVisible ? 'Hide marks' : 'Show marks'}
            onPress={() => setAreMarksVisible(!areMarksVisible)}
          />
        )
      }
      onClose={() => onChange(null)}
    >
      {(isObservation || itemCount > 1) && (
        <ScreenFooter>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="overline" color="observation">
              {title}
            </AppText>
            {observation && (
              <AppText variant="caption" color="textMuted">
                {observation.point ? 'Position is approximate' : 'No single position'}
              </AppText>
            )}
          </View>
          {observation && (
            <ScrollView key={observation.number} style={styles.textArea}>
              <AppText variant="bodyStrong" selectable style={styles.text}>
                {observation.text}
              </AppText>
            </ScrollView>
          )}
          <View style={styles.buttons}>
            <Button
              isCompact
              variant="secondary"
              icon="chevron-back"
              label="Previous"
              isDisabled={target.number === 1}
              onPress={() => moveTarget(-1)}
              style={styles.button}
            />
            <Button
              isCompact
              variant="secondary"
              icon="chevron-forward"
              label="Next"
              isDisabled={target.number === itemCount}
              onPress={() => moveTarget(1)}
              style={[styles.button, styles.trailingIcon]}
            />
          </View>
        </ScreenFooter>
      )}
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The minimum keeps the photo still between observations of up to three lines.
  textArea: { minHeight: 72, maxHeight: 144 },
  text: { fontSize: 18, lineHeight: 24 },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
  trailingIcon: { flexDirection: 'row-reverse' },
});
