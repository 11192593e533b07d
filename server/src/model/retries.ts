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
 * of a worker takes the slot that its last one freed, and the rejected runs starve.
 */
async function throttleOnRateLimit(output: Promise<ModelOutput>): Promise<ModelOutput> {
  try {
    return await output;
  } catch (error) {
    if (!(error instanceof TransientModelError) || error.status !== 429) throw error;
    if (limitRequests.concurrency === Infinity) {
      setTimeout(() => (limitRequests.concurrency = Infinity), THROTTLE_DURATION_MS).unref();
    }
    limitRequests.concurrency = Math.max(1, limitRequests.activeCount - 1);
    throw error;
  }
}

/**
 * Retries transient failures after their Retry-After and a backoff. A 429 shows that the model is
 * up, so it is retried until the signal aborts. A Retry-After beyond `timeoutMs` fails at once.
 */
export function addRetries(model: VisionModel, timeoutMs: number): VisionModel {
  return {
    ...model,
    generateOutput(request, signal) {
      let faultCount = 0;
      const sendRequest = (): Promise<ModelOutput> =>
        throttleOnRateLimit(model.generateOutput(request, signal));
      return pRetry(() => limitRequests(sendRequest), {
        ...BACKOFF,
        retries: Infinity,
        signal,
        async onFailedAttempt({ error }) {
          if (!(error instanceof TransientModelError)) throw error;
          if (error.status !== 429) faultCount += 1;
          if (faultCount > MAX_FAULT_RETRIES || error.retryAfterMs > timeoutMs) throw error;
          await timers.setTimeout(error.retryAfterMs, undefined, { signal });
        },
      });
    },
  };
}
