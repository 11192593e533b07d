import timers from 'node:timers/promises';
import pRetry from 'p-retry';
import { TransientModelError } from './modelError.js';
import type { VisionModel } from './visionModel.js';

const BACKOFF = { minTimeout: 250, maxTimeout: 15_000, randomize: true };

/** With BACKOFF, a model that is down fails in 4 to 8 seconds. */
const MAX_FAULT_RETRIES = 4;

/**
 * Retries transient failures after their Retry-After and a backoff. A 429 shows that the model is
 * up, so it is retried until the signal aborts. A Retry-After beyond `timeoutMs` fails at once.
 */
export function addRetries(model: VisionModel, timeoutMs: number): VisionModel {
  return {
    ...model,
    generateOutput(request, signal) {
      let faultCount = 0;
      return pRetry(() => model.generateOutput(request, signal), {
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
