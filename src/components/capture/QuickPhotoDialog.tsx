import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '@/src/lib/drafts/draft';
import { spacing } from '@/src/theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { PhotoTile } from './PhotoTile';

interface Props {
  photos: DraftPhoto[];
  onSelect: (photoId: string) => void;
  onClose: () => void;
}

export function QuickPhotoDialog({ photos, onSelect, onClose }: Props): ReactElement {
  return (
    <Dialog
      title="Which photo should we scan?"
      message="A Quick Scan takes one photo. The others will be removed from this investigation."
      onClose={onClose}
    >
      <View style={styles.photos}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={index + 1}
            label={`Use photo ${index + 1}`}
            onPress={() => onSelect(photo.id)}
          />
        ))}
      </View>
      <Button label="Keep all photos" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
});
