import type { Services } from '@/src/services/services';
import type { ApiClient } from '../api/client';
import { downloadImage, type ImageSize } from '../api/images';
import { AppError, throwStorageError } from '../appError';
import { createWriteLock } from '../writeLock';

/** A photo on the server, or a draft's photo in the phone's photo storage. */
export type PhotoReference = { storageKey: string } | { draftPath: string };

type PhotoServices = Pick<Services, 'photoStorage' | 'photoCache'>;

export interface ImageCache {
  /** Returns a local URI, after downloading the image if the phone does not have it. */
  getPhotoUri(photo: PhotoReference, size: ImageSize): Promise<string>;
  /** Never downloads. */
  findPhotoUri(photo: PhotoReference, size: ImageSize): Promise<string | null>;
  /** Downloads the thumbnail to permanent storage unless it is there, and returns its URI. */
  storeThumbnail(storageKey: string): Promise<string>;
  /** Keeps an uploaded draft photo as the full-size copy, which saves downloading it. */
  storeDraftPhoto(draftPath: string, storageKey: string): Promise<void>;
  deleteImage(storageKey: string): Promise<void>;
  closeWrites(): Promise<void>;
}

function getImageDirectory(userId: string): string {
  return `${userId}/images`;
}

function requireUri(uri: string | null, path: string): string {
  if (!uri) throw new AppError('photo_missing', `No file at ${path}.`);
  return uri;
}

export async function deleteCachedImages(
  userId: string,
  { photoStorage, photoCache }: PhotoServices,
): Promise<void> {
  await photoStorage.deleteDirectory(getImageDirectory(userId));
  await photoCache.deleteDirectory(getImageDirectory(userId));
}

export function createImageCache(
  userId: string,
  api: ApiClient,
  { photoStorage, photoCache }: PhotoServices,
): ImageCache {
  const storageBySize = { thumbnail: photoStorage, full: photoCache };
  const { runWrite, closeWrites } = createWriteLock();
  const activeDownloads = new Map<string, Promise<string>>();
  // A download that was in flight during a deletion must not bring the file back.
  const deletedKeys = new Set<string>();

  function getPath(storageKey: string): string {
    return `${getImageDirectory(userId)}/${storageKey}`;
  }

  async function downloadToStorage(storageKey: string, size: ImageSize): Promise<string> {
    const storage = storageBySize[size];
    const path = getPath(storageKey);
    const jpeg = await downloadImage(api, storageKey, size);
    await runWrite(async () => {
      if (deletedKeys.has(storageKey)) return;
      await storage.writePhoto(jpeg, path).catch(throwStorageError);
    });
    return requireUri(await storage.findPhotoUri(path), path);
  }

  /** Concurrent calls for one image, such as a row's and the prefetch's, share one download. */
  async function findOrDownloadImage(storageKey: string, size: ImageSize): Promise<string> {
    const storedUri = await storageBySize[size].findPhotoUri(getPath(storageKey));
    if (storedUri) return storedUri;
    const downloadKey = `${size}/${storageKey}`;
    const download =
      activeDownloads.get(downloadKey) ??
      downloadToStorage(storageKey, size).finally(() => activeDownloads.delete(downloadKey));
    activeDownloads.set(downloadKey, download);
    return download;
  }

  return {
    async getPhotoUri(photo, size) {
      if ('draftPath' in photo) {
        return requireUri(await photoStorage.findPhotoUri(photo.draftPath), photo.draftPath);
      }
      if (size === 'full') return findOrDownloadImage(photo.storageKey, size);
      // If the signal drops just after an upload, the full-size copy is all that the phone has.
      const path = getPath(photo.storageKey);
      return (
        (await photoStorage.findPhotoUri(path)) ??
        (await photoCache.findPhotoUri(path)) ??
        findOrDownloadImage(photo.storageKey, size)
      );
    },
    findPhotoUri: (photo, size) =>
      'draftPath' in photo
        ? photoStorage.findPhotoUri(photo.draftPath)
        : storageBySize[size].findPhotoUri(getPath(photo.storageKey)),
    storeThumbnail: (storageKey) => findOrDownloadImage(storageKey, 'thumbnail'),
    storeDraftPhoto: (draftPath, storageKey) =>
      runWrite(async () => {
        const uri = await photoStorage.findPhotoUri(draftPath);
        if (!uri) return;
        await photoCache.copyPhoto(uri, getPath(storageKey)).catch(async (cause: unknown) => {
          // A partial copy must not be taken for the photo.
          await photoCache.deletePhoto(getPath(storageKey));
          throwStorageError(cause);
        });
      }),
    deleteImage: (storageKey) =>
      runWrite(async () => {
        deletedKeys.add(storageKey);
        await photoStorage.deletePhoto(getPath(storageKey));
        await photoCache.deletePhoto(getPath(storageKey));
      }),
    closeWrites,
  };
}
