import { logBackgroundError } from '../appError';
import { createMutex } from '../mutex';
import type { Account } from '../session/account';

/** Keeps a thumbnail of every photo on the phone, for reading offline. Returns a stop function. */
export function startThumbnailPrefetch({
  fieldbookStore,
  fieldbookSync,
  imageCache,
}: Account): () => void {
  const runExclusive = createMutex();
  const checkedKeys = new Set<string>();

  async function downloadMissingThumbnails(): Promise<void> {
    const images = [...fieldbookStore.state.getState().records.values()].flatMap(
      (record) => record.images,
    );
    for (const image of images.filter(({ storageKey }) => !checkedKeys.has(storageKey))) {
      await imageCache.getPhotoUri(image, 'thumbnail');
      checkedKeys.add(image.storageKey);
    }
  }

  function requestPrefetch(): void {
    runExclusive(downloadMissingThumbnails).catch(logBackgroundError);
  }

  const unsubscribeRecords = fieldbookStore.state.subscribe(requestPrefetch);
  const unsubscribeSync = fieldbookSync.state.subscribe(requestPrefetch);
  return () => {
    unsubscribeRecords();
    unsubscribeSync();
  };
}
