import { setFinding } from '../api/investigations';
import { getErrorCode } from '../appError';
import type { QueuedWrite, RetryScheduler } from '../retryScheduler';
import { fetchRecords, storeResponse, type SyncDependencies } from './fieldbookSync';
import { getStepKey, type FindingStore, type QueuedFinding } from './queuedFindings';

/** Resolves once the server has every queued finding of the record. */
export type SendFindings = (recordId: string) => Promise<void>;

interface FindingDependencies extends SyncDependencies {
  findingStore: FindingStore;
}

/** Sends what is queued for the step now, which may have changed since the write was listed. */
async function sendFinding(dependencies: FindingDependencies, stepKey: string): Promise<void> {
  const { api, findingStore } = dependencies;
  const queued = findingStore.state
    .getState()
    .findings.find((item) => getStepKey(item) === stepKey);
  if (!queued) return;
  try {
    await storeResponse(dependencies, () =>
      setFinding(api, queued.recordId, queued, queued.request, queued.expectedText),
    );
  } catch (error) {
    // The phone has the only copy, so it is dropped only when its record or result is gone.
    if (getErrorCode(error) !== 'not_found') throw error;
    await fetchRecords(dependencies, [queued.recordId]);
  }
  await findingStore.deleteFindings((finding) => finding === queued);
}

/** Sends findings as they are queued. Returns a function that sends a record's without delay. */
export function addFindingQueue(
  scheduler: RetryScheduler,
  dependencies: FindingDependencies,
): SendFindings {
  const { state } = dependencies.findingStore;

  function createWrite(queued: QueuedFinding): QueuedWrite {
    const stepKey = getStepKey(queued);
    return { key: `findings/${stepKey}`, sendWrite: () => sendFinding(dependencies, stepKey) };
  }

  const sendNow = scheduler.addQueue(state, () => state.getState().findings.map(createWrite));
  return async (recordId) => {
    for (const queued of state.getState().findings) {
      if (queued.recordId === recordId) await sendNow(createWrite(queued));
    }
  };
}
