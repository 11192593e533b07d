import { useState, type ReactElement } from 'react';
import type { PhotoImport } from '@/src/hooks/usePhotoImport';
import { PHOTO_LIMITS, type Draft } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { filterPhotos } from '@/src/lib/drafts/draftEdits';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { CAPTURE_TIPS } from './captureTips';
import { PhotoGrid } from './PhotoGrid';
import { PhotoPrompt } from './PhotoPrompt';

interface Props {
  draft: Draft;
  editor: DraftEditor;
  photoImport: PhotoImport;
}

export function PhotoSection({ draft, editor, photoImport }: Props): ReactElement {
  const { photos, mode, evidenceType } = draft;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const hasPhotos = photos.length > 0;

  function chooseSource(addPhotos: () => void): void {
    setIsChoosingSource(false);
    addPhotos();
  }

  function removePhoto(photoId: string): void {
    editor.editDraft((current) => filterPhotos(current, ({ id }) => id !== photoId));
  }

  return (
    <Section
      title="Photos"
      caption={hasPhotos ? `${photos.length} / ${PHOTO_LIMITS[mode]}` : undefined}
    >
      {photoImport.errors.map(({ fileName, errorCode }, index) => (
        <ErrorNotice key={index} title={fileName ?? undefined} errorCode={errorCode} />
      ))}
      {hasPhotos ? (
        <>
          <PhotoGrid
            photos={photos}
            isImporting={photoImport.isImporting}
            onAdd={() => setIsChoosingSource(true)}
            onRemove={removePhoto}
          />
          <AppText variant="caption" color="textMuted">
            {CAPTURE_TIPS[evidenceType].advice}
          </AppText>
        </>
      ) : (
        <PhotoPrompt evidenceType={evidenceType} photoImport={photoImport} />
      )}
      {isChoosingSource && (
        <Sheet title="Add a photo" onClose={() => setIsChoosingSource(false)}>
          {mode === 'quick' && (
            <Notice
              tone="info"
              message="A Quick Scan takes one photo. Adding another switches to Deep Analysis, which costs 1 credit."
            />
          )}
          <ListCard>
            <ListRow
              icon="camera-outline"
              label="Camera"
              onPress={() => chooseSource(photoImport.takePhoto)}
            />
            <ListRow
              icon="images-outline"
              label="Library"
              onPress={() => chooseSource(photoImport.pickPhotos)}
            />
          </ListCard>
        </Sheet>
      )}
    </Section>
  );
}
