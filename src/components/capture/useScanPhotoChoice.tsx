import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisMode } from '@/src/lib/api/generated/types.gen';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Photo } from '../ui/Photo';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface ScanPhotoChoice {
  /** Asks which photo to scan, or calls `onChoose` with null when all of them are analysed. */
  chooseScanPhoto: () => void;
  scanPhotoSheet: ReactElement | false;
}

export function useScanPhotoChoice(
  photos: (PhotoReference & { id: string })[],
  mode: AnalysisMode,
  onChoose: (photoId: string | null) => void,
): ScanPhotoChoice {
  const [isChoosing, setIsChoosing] = useState(false);
  return {
    chooseScanPhoto: () =>
      mode === 'quick' && photos.length > 1 ? setIsChoosing(true) : onChoose(null),
    scanPhotoSheet: isChoosing && (
      <Sheet title="Which photo should we scan?" onClose={() => setIsChoosing(false)}>
        <AppText color="textSecondary">
          A Quick Scan looks at one photo. Your Fieldbook keeps them all.
        </AppText>
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={`Scan photo ${index + 1}`}
              onPress={() => {
                setIsChoosing(false);
                onChoose(photo.id);
              }}
              style={styles.cell}
            >
              <Photo photo={photo} variant="thumbnail" style={styles.photo} />
            </Touchable>
          ))}
        </View>
      </Sheet>
    ),
  };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Just under a third, so that rounding cannot wrap the third cell.
  cell: { width: '33.3%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radius.md },
});
