import { setFinding } from '../api/investigations';
import { isRetryable, logBackgroundError } from '../appError';
import type { QueuedWrite, RetryScheduler } from '../retryScheduler';
import { fetchRecords, storeResponse, type SyncDependencies } from './fieldbookSync';
import type { QueuedFinding } from './queuedFindings';

/** Resolves once the server has every queued finding of the record. A rejection is retryable. */
export type SendFindings = (recordId: string) => Promise<void>;

async function sendFinding(dependencies: SyncDependencies, queued: QueuedFinding): Promise<void> {
  const { api, fieldbookStore } = dependencies;
  try {
    await storeResponse(dependencies, () =>
      setFinding(api, queued.recordId, queued, queued.request),
    );
  } catch (error) {
    if (isRetryable(error)) throw error;
    // The server no longer has the record or its result, so the finding belongs to nothing.
    logBackgroundError(error);
    await fetchRecords(dependencies, [queued.recordId]);
  }
  await fieldbookStore.dequeueFinding(queued);
}

/** Sends findings as they are queued. Returns a function that sends a record's without delay. */
export function addFindingQueue(
  scheduler: RetryScheduler,
  dependencies: SyncDependencies,
): SendFindings {
  const { state } = dependencies.fieldbookStore;

  function createWrite(recordId: string): QueuedWrite {
    return {
      key: `findings/${recordId}`,
      async send() {
        for (const queued of state.getState().queuedFindings) {
          if (queued.recordId === recordId) await sendFinding(dependencies, queued);
        }
      },
    };
  }

  const sendNow = scheduler.addQueue(state, () =>
    state.getState().queuedFindings.map(({ recordId }) => createWrite(recordId)),
  );
  return async (recordId) => {
    const hasFindings = state
      .getState()
      .queuedFindings.some((queued) => queued.recordId === recordId);
    if (hasFindings) await sendNow(createWrite(recordId));
  };
}
