import { logBackgroundError } from '../appError';
import { getBackoffMs } from '../backoff';
import type { Account } from '../session/account';
import { startTaskLoop } from './taskLoop';

function retryFailedSync({ fieldbookSync, profileStore, deviceStatus }: Account): () => void {
  return startTaskLoop({
    stores: [fieldbookSync.state, deviceStatus],
    hasWork() {
      const { isOnline, isForeground } = deviceStatus.getState();
      return isOnline && isForeground && fieldbookSync.state.getState().errorCode !== null;
    },
    getDelayMs: getBackoffMs,
    // The outage that failed the sync has left the balance stale too.
    runTask: () =>
      Promise.all([
        fieldbookSync.syncRecords(),
        profileStore.refreshProfile().catch(logBackgroundError),
      ]),
  });
}

function retryFailedWrites({ fieldbookStore }: Account): () => void {
  return startTaskLoop({
    stores: [fieldbookStore.state],
    hasWork: () => fieldbookStore.state.getState().hasFailedWrite,
    getDelayMs: getBackoffMs,
    runTask: fieldbookStore.flushChanges,
  });
}

/** A failure from before the reconnection says nothing about the server. */
function clearErrorOnReconnect({ fieldbookSync, deviceStatus }: Account): () => void {
  return deviceStatus.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) fieldbookSync.clearError();
  });
}

/** Retries a failed sync or cache write until it succeeds. Returns a stop function. */
export function startSyncRetry(account: Account): () => void {
  const stopFunctions = [
    retryFailedSync(account),
    retryFailedWrites(account),
    clearErrorOnReconnect(account),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
