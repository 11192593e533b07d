import type { Investigation } from '../api/generated/types.gen';
import { hasPendingFollowUp } from '../investigations/followUps';
import type { Account } from '../session/account';
import { fetchRecords } from './fieldbookSync';
import { startTaskLoop } from './taskLoop';

const POLL_INTERVAL_MS = 1000;

function isPending(record: Investigation): boolean {
  return record.status === 'processing' || hasPendingFollowUp(record);
}

/** Polls while a run or follow-up is pending and the app is in the foreground. Returns a stop function. */
export function startPendingPoller({ api, fieldbookStore, deviceStatus }: Account): () => void {
  function listIdsToPoll(): string[] {
    const { isOnline, isForeground } = deviceStatus.getState();
    if (!isOnline || !isForeground) return [];
    const { records } = fieldbookStore.state.getState();
    return [...records.values()].filter(isPending).map(({ id }) => id);
  }

  return startTaskLoop({
    stores: [fieldbookStore.state, deviceStatus],
    hasWork: () => listIdsToPoll().length > 0,
    getDelayMs: () => POLL_INTERVAL_MS,
    runTask: () => fetchRecords(api, fieldbookStore, listIdsToPoll()),
  });
}
