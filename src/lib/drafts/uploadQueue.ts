import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import { getErrorCode, logBackgroundError } from '../appError';
import { getBackoffMs } from '../backoff';
import type { DeviceStatusStore } from '../deviceStatus';
import { isQueued, type QueuedDraft } from './draft';
import { sendDraft, type SenderDependencies } from './draftSender';
import { isDraftCurrent } from './draftStore';

interface Backoff {
  failureCount: number;
  retryAt: number;
  errorCode: string;
}

export interface UploadState {
  activeUpload: { draftId: string; fraction: number } | null;
  /** Keyed by runId, so that a draft that is submitted again starts without a delay. */
  backoffs: ReadonlyMap<string, Backoff>;
}

export interface UploadQueue {
  state: StoreApi<UploadState>;
  /** Sends drafts as they become queued. Returns a function that stops the queue. */
  startQueue(): () => void;
  /** Clears every backoff and sends what is queued. */
  retryNow(): void;
}

export function createUploadQueue(
  dependencies: SenderDependencies,
  deviceStatus: DeviceStatusStore,
): UploadQueue {
  const { draftStore, fieldbookStore } = dependencies;
  const state = createStore<UploadState>(() => ({ activeUpload: null, backoffs: new Map() }));
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getRetryTime({ queueEntry }: QueuedDraft): number {
    return state.getState().backoffs.get(queueEntry.runId)?.retryAt ?? 0;
  }

  function recordFailure({ queueEntry: { runId } }: QueuedDraft, error: unknown): void {
    const { backoffs } = state.getState();
    const failureCount = (backoffs.get(runId)?.failureCount ?? 0) + 1;
    const backoffMs = getBackoffMs(failureCount - 1);
    const delayMs = Math.max(backoffMs, error instanceof ApiError ? error.retryAfterMs : 0);
    const backoff = { failureCount, retryAt: Date.now() + delayMs, errorCode: getErrorCode(error) };
    state.setState({ backoffs: new Map(backoffs).set(runId, backoff) });
    logBackgroundError(error);
  }

  async function attemptSend(draft: QueuedDraft): Promise<void> {
    function reportProgress(fraction: number): void {
      // A throttled progress event can arrive after its request has ended.
      if (state.getState().activeUpload?.draftId !== draft.id) return;
      state.setState({ activeUpload: { draftId: draft.id, fraction } });
    }
    state.setState({ activeUpload: { draftId: draft.id, fraction: 0 } });
    try {
      await sendDraft(dependencies, draft, reportProgress);
    } catch (error) {
      recordFailure(draft, error);
    }
    state.setState({ activeUpload: null });
    sendNextDraft();
  }

  /** Sends the oldest draft that is due, or sets a timer for the earliest retry. */
  function sendNextDraft(): void {
    clearTimeout(retryTimer);
    if (!isStarted || state.getState().activeUpload || !deviceStatus.getState().isOnline) return;

    const draftState = draftStore.state.getState();
    const queuedDrafts = [...draftState.drafts.values()]
      .filter(isQueued)
      .filter((draft) => isDraftCurrent(draftState, draft))
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    const dueDraft = queuedDrafts.find((draft) => getRetryTime(draft) <= Date.now());
    if (dueDraft) {
      void attemptSend(dueDraft);
    } else if (queuedDrafts.length > 0) {
      const earliestRetryTime = Math.min(...queuedDrafts.map(getRetryTime));
      retryTimer = setTimeout(sendNextDraft, earliestRetryTime - Date.now());
    }
  }

  /**
   * A sync can fetch a record whose submit response was lost. Its draft must go at once: if the user
   * deleted the record first, the draft would be submitted and charged again.
   */
  function deleteSubmittedDrafts(): void {
    const { records } = fieldbookStore.state.getState();
    for (const draftId of draftStore.state.getState().drafts.keys()) {
      if (!records.has(draftId)) continue;
      fieldbookStore
        .flushChanges()
        .then(() => draftStore.deleteSubmittedDraft(draftId))
        .catch(logBackgroundError);
    }
  }

  return {
    state,
    startQueue() {
      isStarted = true;
      const unsubscribeDrafts = draftStore.state.subscribe(sendNextDraft);
      const unsubscribeRecords = fieldbookStore.state.subscribe(deleteSubmittedDrafts);
      deleteSubmittedDrafts();
      sendNextDraft();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeDrafts();
        unsubscribeRecords();
      };
    },
    retryNow() {
      state.setState({ backoffs: new Map() });
      sendNextDraft();
    },
  };
}
