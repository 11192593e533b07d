import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, logBackgroundError } from './appError';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 30_000;

export interface QueuedWrite {
  /** Unique across queues. The backoff belongs to this key. */
  key: string;
  /** Set for a write to the phone's storage, which is attempted offline too. */
  isLocal?: boolean;
  /** Resolves once the write has left its queue or changed. A rejection schedules a retry. */
  sendWrite(reportProgress: (fraction: number) => void): Promise<void>;
}

interface WriteFailure {
  error: unknown;
  failureCount: number;
  failedAt: number;
  retryAt: number;
}

export interface WriteAttempt {
  /** From 0 to 1 while the write is being sent. */
  progress?: number;
  /** Of the latest attempt that has ended. */
  failure?: WriteFailure;
}

/** Sends a write without waiting for its backoff. Rejects with the last error during a Retry-After. */
type SendNow = (write: QueuedWrite) => Promise<void>;

export interface RetryScheduler {
  /** Keyed by QueuedWrite.key. */
  attempts: StoreApi<Record<string, WriteAttempt | undefined>>;
  /**
   * Sends what `listWrites` returns, one at a time and in order; a write in backoff does not delay
   * the next. `listWrites` is called again whenever `store` changes. Queues run in parallel.
   */
  addQueue(
    store: { subscribe(listener: () => void): void },
    listWrites: () => QueuedWrite[],
  ): SendNow;
  /** Ends every backoff, but no Retry-After, and sends what is due. */
  retryNow(): void;
}

function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? error.retryAfterMs : 0;
}

/** Returns the delay after `failureCount` consecutive failures, of which `error` is the last. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.max(backoffMs, getRetryAfterMs(error));
}

/** Nothing is scheduled once `signal` has aborted. */
export function createRetryScheduler(signal: AbortSignal): RetryScheduler {
  const attempts: RetryScheduler['attempts'] = createStore(() => ({}));
  const queueRunners: (() => void)[] = [];

  function getFailure(key: string): WriteFailure | undefined {
    return attempts.getState()[key]?.failure;
  }

  function getRetryTime({ key }: QueuedWrite): number {
    return getFailure(key)?.retryAt ?? 0;
  }

  function endBackoff(key: string): void {
    const attempt = attempts.getState()[key];
    if (!attempt?.failure) return;
    const retryAt = attempt.failure.failedAt + getRetryAfterMs(attempt.failure.error);
    attempts.setState({ [key]: { ...attempt, failure: { ...attempt.failure, retryAt } } });
  }

  async function attemptWrite({ key, sendWrite }: QueuedWrite): Promise<void> {
    const failure = getFailure(key);
    attempts.setState({ [key]: { progress: 0, failure } });
    try {
      await sendWrite((progress) => {
        // A throttled progress event can arrive after its request has ended.
        if (attempts.getState()[key]?.progress === undefined) return;
        attempts.setState({ [key]: { progress, failure } });
      });
      attempts.setState({ [key]: undefined });
    } catch (error) {
      const failureCount = (failure?.failureCount ?? 0) + 1;
      const failedAt = Date.now();
      const retryAt = failedAt + getRetryDelayMs(failureCount, error);
      attempts.setState({ [key]: { failure: { error, failureCount, failedAt, retryAt } } });
      throw error;
    }
  }

  return {
    attempts,
    addQueue(store, listWrites) {
      const mutex = new Mutex();
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      function sendNow(write: QueuedWrite): Promise<void> {
        return mutex
          .runExclusive(() => {
            endBackoff(write.key);
            if (getRetryTime(write) > Date.now()) throw getFailure(write.key)?.error;
            return attemptWrite(write);
          })
          .finally(runQueue);
      }

      /** Sends the first write that is due, or sets a timer for the earliest retry. */
      function runQueue(): void {
        clearTimeout(retryTimer);
        if (signal.aborted || mutex.isLocked()) return;
        const writes = listWrites().filter(({ isLocal }) => isLocal || onlineManager.isOnline());
        const dueWrite = writes.find((write) => getRetryTime(write) <= Date.now());
        if (dueWrite) {
          sendNow(dueWrite).catch(logBackgroundError);
        } else if (writes.length > 0) {
          retryTimer = setTimeout(runQueue, Math.min(...writes.map(getRetryTime)) - Date.now());
        }
      }

      store.subscribe(runQueue);
      signal.addEventListener('abort', runQueue);
      queueRunners.push(runQueue);
      return sendNow;
    },
    retryNow() {
      Object.keys(attempts.getState()).forEach(endBackoff);
      queueRunners.forEach((runQueue) => runQueue());
    },
  };
}
