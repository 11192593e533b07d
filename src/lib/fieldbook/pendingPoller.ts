import type { Investigation } from '../api/generated/types.gen';
import { logBackgroundError } from '../appError';
import { hasPendingFollowUp } from '../investigations/followUps';
import type { Account } from '../session/account';
import { fetchRecords } from './fieldbookSync';

const POLL_INTERVAL_MS = 1000;

function isPending(record: Investigation): boolean {
  return record.status === 'processing' || hasPendingFollowUp(record);
}

/** Polls while a run or follow-up is pending and the app is in front. Returns a stop function. */
export function startPendingPoller({ api, fieldbookStore, deviceStatus }: Account): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function listIdsToPoll(): string[] {
    const { isOnline, isForeground } = deviceStatus.getState();
    if (isStopped || !isOnline || !isForeground) return [];
    const { records } = fieldbookStore.state.getState();
    return [...records.values()].filter(isPending).map(({ id }) => id);
  }

  async function pollRecords(): Promise<void> {
    await fetchRecords(api, fieldbookStore, listIdsToPoll()).catch(logBackgroundError);
    timer = undefined;
    schedulePoll();
  }

  function schedulePoll(): void {
    if (timer === undefined && listIdsToPoll().length > 0) {
      timer = setTimeout(pollRecords, POLL_INTERVAL_MS);
    }
  }

  const unsubscribeRecords = fieldbookStore.state.subscribe(schedulePoll);
  const unsubscribeStatus = deviceStatus.subscribe(schedulePoll);
  schedulePoll();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeRecords();
    unsubscribeStatus();
  };
}
