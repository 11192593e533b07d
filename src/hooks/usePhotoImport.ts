import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import { AppError, getErrorCode } from '@/src/lib/appError';
import { PHOTO_LIMITS } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { addPhoto } from '@/src/lib/drafts/draftEdits';
import { importPhoto } from '@/src/lib/drafts/photoImport';
import type { PickedPhoto } from '@/src/services/photoPicker';

export interface PhotoProblem {
  fileName: string | null;
  errorCode: string;
}

export interface PhotoImport {
  isImporting: boolean;
  problems: PhotoProblem[];
  takePhoto: () => void;
  pickPhotos: () => void;
}

/** Adds photos to the draft. One that cannot be used becomes a problem; the others are added. */
export function usePhotoImport(editor: DraftEditor): PhotoImport {
  const { photoPicker } = useServices();
  const { draftStore } = useAccount();

  function countFreeSlots(): number {
    return PHOTO_LIMITS.deep - editor.state.getState().draft.photos.length;
  }

  async function addPickedPhoto(pickedPhoto: PickedPhoto): Promise<void> {
    if (countFreeSlots() < 1) throw new AppError('too_many_photos', 'The draft has 6 photos.');
    const draftId = editor.state.getState().draft.id;
    const photo = await importPhoto(photoPicker, draftStore, draftId, pickedPhoto);
    editor.editDraft((draft) => addPhoto(draft, photo));
  }

  const { mutate, isPending, data, error } = useMutation({
    async mutationFn(selectPhotos: () => Promise<PickedPhoto[]>) {
      const problems: PhotoProblem[] = [];
      for (const pickedPhoto of await selectPhotos()) {
        await addPickedPhoto(pickedPhoto).catch((cause: unknown) => {
          problems.push({ fileName: pickedPhoto.fileName, errorCode: getErrorCode(cause) });
        });
      }
      return problems;
    },
  });

  useEffect(() => mutate(photoPicker.getPendingPhotos), [mutate, photoPicker]);

  return {
    isImporting: isPending,
    problems: error ? [{ fileName: null, errorCode: getErrorCode(error) }] : (data ?? []),
    takePhoto: () => mutate(photoPicker.takePhoto),
    pickPhotos: () => mutate(() => photoPicker.pickPhotos(countFreeSlots())),
  };
}
