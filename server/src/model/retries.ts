import timers from 'node:timers/promises';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { TransientModelError, type ModelOutput, type VisionModel } from './visionModel.js';

const BACKOFF = { minTimeout: 250, maxTimeout: 15_000, randomize: true };

/** With BACKOFF, a model that is down fails in 4 to 8 seconds. */
const MAX_FAULT_RETRIES = 4;

const THROTTLE_DURATION_MS = 30_000;

/** The requests of every run in this process. */
const limitRequests = pLimit(Infinity);

/**
 * After a 429, requests queue in order behind those in progress. With backoff alone, the next run
 * of a worker takes the slot that its last one freed, and the rejected runs starve. A 429 with no
 * other request in progress says nothing about the number of slots.
 */
function throttleRequests(): void {
  const otherRequestCount = limitRequests.activeCount - 1;
  if (otherRequestCount === 0) return;
  if (limitRequests.concurrency === Infinity) {
    setTimeout(() => (limitRequests.concurrency = Infinity), THROTTLE_DURATION_MS).unref();
  }
  limitRequests.concurrency = otherRequestCount;
}

async function throttleOnRateLimit(output: Promise<ModelOutput>): Promise<ModelOutput> {
  try {
    return await output;
  } catch (error) {
    if (error instanceof TransientModelError && error.status === 429) throttleRequests();
    throw error;
  }
}

/**
 * Retries transient failures after their Retry-After and a backoff. A 429 shows that the model is
 * up, so it is retried until the signal aborts; the call then rejects with its last failure. A
 * Retry-After that ends more than `timeoutMs` after addRetries was called fails at once.
 */
export function addRetries(model: VisionModel, timeoutMs: number): VisionModel {
  const deadlineTime = Date.now() + timeoutMs;
  return {
    ...model,
    generateOutput(request, signal) {
      let faultCount = 0;
      let lastFailure: TransientModelError | undefined;
      const sendRequest = (): Promise<ModelOutput> =>
        throttleOnRateLimit(model.generateOutput(request, signal));
      return pRetry(() => limitRequests(sendRequest), {
        ...BACKOFF,
        retries: Infinity,
        signal,
        async onFailedAttempt({ error }) {
          if (!(error instanceof TransientModelError)) throw error;
          lastFailure = error;
          if (error.status !== 429) faultCount += 1;
          const isPastDeadline = Date.now() + error.retryAfterMs > deadlineTime;
          if (faultCount > MAX_FAULT_RETRIES || isPastDeadline) throw error;
          await timers.setTimeout(error.retryAfterMs, undefined, { signal });
        },
      }).catch((error: unknown) => {
        throw signal.aborted && lastFailure ? lastFailure : error;
      });
    },
  };
}
