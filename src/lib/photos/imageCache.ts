import type { Services } from '@/src/services/services';
import type { ApiClient } from '../api/client';
import { downloadImage, type ImageSize } from '../api/images';
import { AppError, throwStorageError } from '../appError';
import { createWriteLock } from '../writeLock';

/** A photo on the server, or a draft's photo in the phone's photo storage. */
export type PhotoReference = { id?: string } & ({ storageKey: string } | { draftPath: string });

type PhotoServices = Pick<Services, 'photoStorage' | 'photoCache'>;

export interface ImageCache {
  /** Returns a local URI, or null when the phone lacks that size. An original serves as both. */
  findPhotoUri(photo: PhotoReference, size: ImageSize): Promise<string | null>;
  /** Returns a local URI, after downloading the image if the phone does not have it. */
  getPhotoUri(photo: PhotoReference, size: ImageSize): Promise<string>;
  /** Downloads the thumbnail to permanent storage unless it is there, and returns its URI. */
  storeThumbnail(storageKey: string): Promise<string>;
  /** Keeps an uploaded draft photo at full size, in storage that the system does not clear. */
  storeOriginal(draftPath: string, storageKey: string): Promise<void>;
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

  function getOriginalPath(storageKey: string): string {
    return getPath(`originals/${storageKey}`);
  }

  async function findPhotoUri(photo: PhotoReference, size: ImageSize): Promise<string | null> {
    if ('draftPath' in photo) return photoStorage.findPhotoUri(photo.draftPath);
    const downloadedUri = await storageBySize[size].findPhotoUri(getPath(photo.storageKey));
    return downloadedUri ?? photoStorage.findPhotoUri(getOriginalPath(photo.storageKey));
  }

  async function downloadToStorage(storageKey: string, size: ImageSize): Promise<string> {
    const storage = storageBySize[size];
    const path = getPath(storageKey);
    deletedKeys.delete(storageKey);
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
    findPhotoUri,
    async getPhotoUri(photo, size) {
      const uri = await findPhotoUri(photo, size);
      if ('draftPath' in photo) return requireUri(uri, photo.draftPath);
      return uri ?? findOrDownloadImage(photo.storageKey, size);
    },
    storeThumbnail: (storageKey) => findOrDownloadImage(storageKey, 'thumbnail'),
    storeOriginal: (draftPath, storageKey) =>
      runWrite(async () => {
        const path = getOriginalPath(storageKey);
        const uri = requireUri(await photoStorage.findPhotoUri(draftPath), draftPath);
        await photoStorage.copyPhoto(uri, path).catch(async (cause: unknown) => {
          // A partial copy must not be taken for the photo.
          await photoStorage.deletePhoto(path);
          throwStorageError(cause);
        });
      }),
    deleteImage: (storageKey) =>
      runWrite(async () => {
        deletedKeys.add(storageKey);
        await photoStorage.deletePhoto(getPath(storageKey));
        await photoStorage.deletePhoto(getOriginalPath(storageKey));
        await photoCache.deletePhoto(getPath(storageKey));
      }),
    closeWrites,
  };
}
