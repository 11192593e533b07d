import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EvidenceType } from '@/src/lib/api/generated/types.gen';
import { colors, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import type { PhotoImport } from './usePhotoImport';

const CAPTURE_TIPS: Record<EvidenceType, { title: string; advice: string }> = {
  rock: { title: 'Show a fresh surface', advice: 'Use even light, and add a coin for scale.' },
  outcrop: {
    title: 'Stand back, square to the face',
    advice: 'Include something for scale, and keep clear of overhangs.',
  },
  core: {
    title: 'Shoot from straight above',
    advice: 'Keep the depth labels and a ruler in the frame, and avoid glare.',
  },
  structure: {
    title: 'Show both sides of it',
    advice: 'Hold the phone level. Include a marker layer and something for scale.',
  },
  map: {
    title: 'Include the legend',
    advice: 'Lay the sheet flat, and keep the scale bar in the frame.',
  },
  field_note: {
    title: 'One page at a time',
    advice: 'Lay it flat, fill the frame, and keep your shadow off it.',
  },
  unknown: { title: 'Fill the frame', advice: 'Use even light, and add something for scale.' },
};

interface Props {
  evidenceType: EvidenceType;
  minHeight: number;
  photoImport: PhotoImport;
}

/** Stands where the first photo will be. */
export function PhotoPrompt({ evidenceType, minHeight, photoImport }: Props): ReactElement {
  const { title, advice } = CAPTURE_TIPS[evidenceType];
  const { isImporting, addPhotos } = photoImport;
  return (
    <Card style={[styles.card, { minHeight }]}>
      <View style={styles.tip}>
        <View style={styles.icon}>
          {isImporting ? (
            <Spinner label="Adding photos" />
          ) : (
            <Icon name="scan-outline" size={36} color="accent" />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {advice}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Camera"
          icon="camera"
          isCompact
          isDisabled={isImporting}
          onPress={() => addPhotos('camera')}
          style={styles.button}
        />
        <Button
          label="Library"
          icon="images-outline"
          variant="secondary"
          isCompact
          isDisabled={isImporting}
          onPress={() => addPhotos('library')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  tip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  icon: { width: 36, alignItems: 'center' },
  texts: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 120 },
});
