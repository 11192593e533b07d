import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoStorage } from '@/src/services/photoStorage';

/** Keeps photos as blobs in the IndexedDB database `databaseName`, keyed by path. */
export function createBrowserPhotoStorage(databaseName: string): PhotoStorage {
  const store = createStore(databaseName, 'photos');

  return {
    copyPhoto: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob(), store),
    writePhoto: (jpeg, path) => set(path, new Blob([jpeg], { type: 'image/jpeg' }), store),
    async findPhotoUri(path) {
      const blob = await get<Blob>(path, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async appendUploadPart(formData, path) {
      const blob = await get<Blob>(path, store);
      if (!blob) throw new Error(`No photo at ${path}.`);
      formData.append('file', blob, 'photo.jpg');
    },
    deletePhoto: (path) => del(path, store),
    async deleteDirectory(directory) {
      const paths = await keys<string>(store);
      await delMany(
        paths.filter((path) => path.startsWith(`${directory}/`)),
        store,
      );
    },
  };
}
