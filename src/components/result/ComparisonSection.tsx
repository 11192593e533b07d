import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, EvidenceImage } from '@/src/lib/api/generated/types.gen';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Photo } from '../ui/Photo';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { FoldedText } from './FoldedText';

interface Props {
  result: AnalysisResult;
  /** In the order of `listImages`. */
  images: EvidenceImage[];
  onOpen: (photoIndex: number) => void;
}

export function ComparisonSection({ result, images, onOpen }: Props): ReactElement | null {
  if (result.comparison === null) return null;
  const comparedImages = images.slice(0, result.analyzedImageIds.length);
  return (
    <Section
      title="Comparison"
      icon="images-outline"
      color="interpretation"
      caption={`Across ${comparedImages.length} photos`}
    >
      <View style={styles.photos}>
        {comparedImages.map((image, index) => (
          <Touchable
            key={image.id}
            aria-label={`Show photo ${index + 1}`}
            onPress={() => onOpen(index)}
            style={styles.tile}
          >
            <Photo photo={image} variant="thumbnail" style={StyleSheet.absoluteFill} />
            <AppText variant="mono" maxFontSizeMultiplier={1.4} style={styles.number}>
              {index + 1}
            </AppText>
          </Touchable>
        ))}
      </View>
      <FoldedText text={result.comparison} foldedLineCount={2} />
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1, maxWidth: 72, height: 48, overflow: 'hidden', borderRadius: radius.sm },
  number: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.glass,
  },
});
