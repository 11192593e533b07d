import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { findOrdnanceNotice } from '@/src/lib/drafts/deepDraft';
import { MAX_PHOTO_COUNT, type Draft, type DraftPhoto } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { removePhoto } from '@/src/lib/drafts/draftEdits';
import type { PhotoSource } from '@/src/lib/drafts/photoImport';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { PhotoGallery } from './PhotoGallery';
import { PhotoPrompt } from './PhotoPrompt';
import type { PhotoImport } from './usePhotoImport';

/** The photo takes the height that the rest of the form leaves, within these bounds. */
const OTHER_PARTS_HEIGHT = 580;
const MIN_PHOTO_HEIGHT = 152;
const MAX_PHOTO_HEIGHT = 224;

interface Props {
  draft: Draft;
  editor: DraftEditor;
  photoImport: PhotoImport;
}

export function PhotoSection({ draft, editor, photoImport }: Props): ReactElement {
  const { photos, evidenceType, sourceInvestigationId } = draft;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const freeHeight = useWindowDimensions().height - OTHER_PARTS_HEIGHT;
  const height = Math.min(Math.max(freeHeight, MIN_PHOTO_HEIGHT), MAX_PHOTO_HEIGHT);
  const ordnanceNotice = useStore(useAccount().fieldbookStore.state, ({ records }) =>
    findOrdnanceNotice(records.get(sourceInvestigationId ?? '')),
  );
  const canAdd = photos.length < MAX_PHOTO_COUNT && !ordnanceNotice;

  function chooseSource(source: PhotoSource): void {
    setIsChoosingSource(false);
    photoImport.addPhotos(source);
  }

  function handleRemove(photo: DraftPhoto): void {
    photoImport.clearErrors();
    editor.editDraft((current) => removePhoto(current, photo));
  }

  return (
    <>
      {ordnanceNotice && (
        <Notice tone="hazard" title={ordnanceNotice.title} message={ordnanceNotice.message} />
      )}
      {photoImport.errors.map(({ fileName, errorCode }, index) => (
        <ErrorNotice key={index} title={fileName ?? undefined} errorCode={errorCode} />
      ))}
      <PhotoGallery
        // A new key shows the last photo after one has been added.
        key={photos.length}
        photos={photos}
        height={height}
        isImporting={photoImport.isImporting}
        onAdd={canAdd ? () => setIsChoosingSource(true) : undefined}
        onRemove={handleRemove}
      />
      {photos.length === 0 && canAdd && (
        <PhotoPrompt evidenceType={evidenceType} minHeight={height} photoImport={photoImport} />
      )}
      {isChoosingSource && (
        <Sheet title="Add a photo" onClose={() => setIsChoosingSource(false)}>
          <ListCard>
            <ListRow icon="camera-outline" label="Camera" onPress={() => chooseSource('camera')} />
            <ListRow
              icon="images-outline"
              label="Library"
              onPress={() => chooseSource('library')}
            />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
