import { AppError } from './appError';
import { createMutex, type Mutex } from './mutex';

interface WriteLock {
  /** Runs writes one at a time. Rejects with "session_closed" once the lock is closed. */
  runWrite: Mutex;
  /** Resolves when the earlier writes have ended, after which their data can be erased. */
  closeWrites(): Promise<void>;
}

export function createWriteLock(): WriteLock {
  const runExclusive = createMutex();
  let isClosed = false;
  return {
    runWrite: (operation) =>
      runExclusive(() => {
        if (isClosed)
          throw new AppError('session_closed', 'Write rejected: the session has ended.');
        return operation();
      }),
    closeWrites: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
