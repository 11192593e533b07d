import { logBackgroundError } from '../appError';
import { getBackoffMs } from '../backoff';
import { getPhotoQueryKey } from '../photos/imageCache';
import type { Account } from '../session/account';
import { startTaskLoop } from './taskLoop';

/** This many failures in one pass indicate an outage rather than a bad image. */
const MAX_FAILURES_PER_PASS = 3;

/** Keeps a thumbnail of every photo on the phone, for reading offline. Returns a stop function. */
export function startThumbnailPrefetch({
  fieldbookStore,
  imageCache,
  deviceStatus,
  queryClient,
}: Account): () => void {
  const storedKeys = new Set<string>();
  const failureCounts = new Map<string, number>();
  let passFailureCount = 0;

  function getFailureCount(storageKey: string): number {
    return failureCounts.get(storageKey) ?? 0;
  }

  function listMissingKeys(): string[] {
    return [...fieldbookStore.state.getState().records.values()]
      .flatMap(({ images }) => images.map(({ storageKey }) => storageKey))
      .filter((storageKey) => !storedKeys.has(storageKey));
  }

  async function prefetchThumbnail(storageKey: string): Promise<void> {
    try {
      const uri = await imageCache.storeThumbnail(storageKey);
      storedKeys.add(storageKey);
      // A row whose own download failed shows a placeholder until it is given the URI.
      const queryKey = getPhotoQueryKey({ storageKey }, 'thumbnail');
      if (queryClient.getQueryState(queryKey)?.error) queryClient.setQueryData(queryKey, uri);
    } catch (error) {
      failureCounts.set(storageKey, getFailureCount(storageKey) + 1);
      passFailureCount += 1;
      logBackgroundError(error);
    }
  }

  /** Images that have failed go last, so that they cannot block the others. */
  async function runPass(): Promise<void> {
    passFailureCount = 0;
    const storageKeys = listMissingKeys().sort(
      (first, second) => getFailureCount(first) - getFailureCount(second),
    );
    for (const storageKey of storageKeys) {
      await prefetchThumbnail(storageKey);
      if (passFailureCount === MAX_FAILURES_PER_PASS) return;
    }
  }

  function getDelayMs(runCount: number): number {
    const hasUntriedKey = listMissingKeys().some((storageKey) => !failureCounts.has(storageKey));
    const isOutage = passFailureCount === MAX_FAILURES_PER_PASS;
    return runCount === 0 || (hasUntriedKey && !isOutage) ? 0 : getBackoffMs(runCount - 1);
  }

  return startTaskLoop({
    stores: [fieldbookStore.state, deviceStatus],
    hasWork: () => deviceStatus.getState().isOnline && listMissingKeys().length > 0,
    getDelayMs,
    runTask: runPass,
  });
}
