import type { ReactElement } from 'react';
import type { DraftPhoto } from '@/src/lib/drafts/draft';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';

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
      <TileGrid>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={index + 1}
            label={`Use photo ${index + 1}`}
            onPress={() => onSelect(photo.id)}
          />
        ))}
      </TileGrid>
      <Button label="Keep all photos" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
