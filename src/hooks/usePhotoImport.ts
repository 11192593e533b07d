import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import { getErrorCode } from '@/src/lib/appError';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import {
  countFreePhotoSlots,
  importPhotos,
  type PhotoImportError,
} from '@/src/lib/drafts/photoImport';
import type { PickedPhoto } from '@/src/services/photoPicker';

export interface PhotoImport {
  isImporting: boolean;
  errors: PhotoImportError[];
  takePhoto: () => void;
  pickPhotos: () => void;
}

export function usePhotoImport(editor: DraftEditor): PhotoImport {
  const { photoPicker } = useServices();
  const { draftStore } = useAccount();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: async (selectPhotos: () => Promise<PickedPhoto[]>) =>
      importPhotos({ photoPicker, draftStore, editor }, await selectPhotos()),
  });

  const importPendingPhotos = useEffectEvent(() => mutate(photoPicker.getPendingPhotos));
  useEffect(() => importPendingPhotos(), []);

  return {
    isImporting: isPending,
    errors: error ? [{ fileName: null, errorCode: getErrorCode(error) }] : (data ?? []),
    takePhoto: () => mutate(photoPicker.takePhoto),
    pickPhotos: () => mutate(() => photoPicker.pickPhotos(countFreePhotoSlots(editor))),
  };
}
