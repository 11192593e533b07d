import type { Services } from '@/src/services/services';
import type { ApiClient } from '../api/client';
import { downloadImage, type ImageSize } from '../api/images';
import { AppError, throwStorageError } from '../appError';

/** A photo on the server, or a draft's photo in the phone's photo storage. */
export type PhotoReference = { storageKey: string } | { draftPath: string };

export interface ImageCache {
  /** Returns a local URI, after downloading the image if the phone does not have it. */
  getPhotoUri(photo: PhotoReference, size: ImageSize): Promise<string>;
  /** Keeps an uploaded draft photo as the full-size copy, which saves downloading it. */
  storeDraftPhoto(draftPath: string, storageKey: string): Promise<void>;
  deleteImage(storageKey: string): Promise<void>;
  deleteAllImages(): Promise<void>;
}

export function createImageCache(
  userId: string,
  api: ApiClient,
  { photoStorage, photoCache }: Pick<Services, 'photoStorage' | 'photoCache'>,
): ImageCache {
  const directory = `${userId}/images`;
  const storageBySize = { thumbnail: photoStorage, full: photoCache };

  async function findOrDownloadImage(storageKey: string, size: ImageSize): Promise<string | null> {
    const storage = storageBySize[size];
    const path = `${directory}/${storageKey}`;
    const storedUri = await storage.findPhotoUri(path);
    if (storedUri) return storedUri;
    const jpeg = await downloadImage(api, storageKey, size);
    await storage.writePhoto(jpeg, path).catch(throwStorageError);
    return storage.findPhotoUri(path);
  }

  return {
    async getPhotoUri(photo, size) {
      const uri = await ('draftPath' in photo
        ? photoStorage.findPhotoUri(photo.draftPath)
        : findOrDownloadImage(photo.storageKey, size));
      if (!uri) throw new AppError('photo_missing', `No file for ${JSON.stringify(photo)}.`);
      return uri;
    },
    async storeDraftPhoto(draftPath, storageKey) {
      const uri = await photoStorage.findPhotoUri(draftPath);
      if (uri)
        await photoCache.copyPhoto(uri, `${directory}/${storageKey}`).catch(throwStorageError);
    },
    async deleteImage(storageKey) {
      await photoStorage.deletePhoto(`${directory}/${storageKey}`);
      await photoCache.deletePhoto(`${directory}/${storageKey}`);
    },
    async deleteAllImages() {
      await photoStorage.deleteDirectory(directory);
      await photoCache.deleteDirectory(directory);
    },
  };
}
