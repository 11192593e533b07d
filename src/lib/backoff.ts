const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

/** Returns the delay before the next retry, after `retryCount` retries have failed. */
export function getBackoffMs(retryCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
}
