import { Directory, File } from 'expo-file-system';

/** Paths are relative, because the app's directories move when it is updated. */
export interface PhotoStorage {
  copyPhoto(sourceUri: string, path: string): Promise<void>;
  writePhoto(jpeg: ArrayBuffer, path: string): Promise<void>;
  findPhotoUri(path: string): Promise<string | null>;
  /** Appends the photo to `formData` as the part named "file". */
  appendUploadPart(formData: FormData, path: string): Promise<void>;
  /** Both deletions succeed when there is nothing to delete. */
  deletePhoto(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

declare global {
  /** React Native's FormData streams a part from a file URI; the DOM types lack this overload. */
  interface FormData {
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

export function createFilePhotoStorage(rootDirectory: Directory): PhotoStorage {
  function prepareFile(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async copyPhoto(sourceUri, path) {
      await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
    },
    async writePhoto(jpeg, path) {
      // Renamed when complete, so that an interrupted write is never taken for the photo.
      const partialFile = prepareFile(`${path}.partial`);
      partialFile.write(new Uint8Array(jpeg));
      await partialFile.move(new File(rootDirectory, path), { overwrite: true });
    },
    async findPhotoUri(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? file.uri : null;
    },
    async appendUploadPart(formData, path) {
      const { uri, name } = new File(rootDirectory, path);
      formData.append('file', { uri, name, type: 'image/jpeg' });
    },
    async deletePhoto(path) {
      const file = new File(rootDirectory, path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      if (directory.exists) directory.delete();
    },
  };
}
