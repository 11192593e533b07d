import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import {
  importPhotos,
  type PhotoImportError,
  type PhotoSource,
} from '@/src/lib/drafts/photoImport';

export interface PhotoImport {
  isImporting: boolean;
  /** Of the latest import, until the photos change or the form loses focus. */
  errors: PhotoImportError[];
  addPhotos: (source: PhotoSource) => void;
  clearErrors: () => void;
}

export function usePhotoImport(editor: DraftEditor): PhotoImport {
  const { photoPicker } = useServices();
  const { draftStore } = useAccount();
  const [errors, setErrors] = useState<PhotoImportError[]>([]);
  const clearErrors = useCallback(() => setErrors([]), []);
  const { mutate, isPending } = useMutation({
    mutationFn: (source: PhotoSource) => importPhotos({ photoPicker, draftStore, editor }, source),
    onMutate: clearErrors,
    onSuccess: (importErrors) => setErrors(importErrors),
  });

  useEffect(() => mutate('pending'), [mutate]);
  useFocusEffect(clearErrors);

  return { isImporting: isPending, errors, addPhotos: mutate, clearErrors };
}
