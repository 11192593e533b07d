import { useState, type ReactElement } from 'react';
import { Gallery } from 'react-native-zoom-toolkit';
import type { PhotoReference } from '@/src/lib/photos/imageCache';
import { Badge } from './Badge';
import { Photo } from './Photo';
import { ViewerModal } from './ViewerModal';

interface Props {
  photos: PhotoReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen, with pinch and double-tap zoom. Open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement {
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  return (
    <ViewerModal
      currentPhoto={photos[photoIndex]}
      renderViewport={(viewport) => (
        <Gallery
          data={photos}
          initialIndex={initialIndex}
          onIndexChange={setPhotoIndex}
          renderItem={(photo) => <Photo photo={photo} variant="zoomable" style={viewport} />}
        />
      )}
      headerContent={
        photos.length > 1 && <Badge label={`${photoIndex + 1} / ${photos.length}`} isOverPhoto />
      }
      onClose={onClose}
    />
  );
}
