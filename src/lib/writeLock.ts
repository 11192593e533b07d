import { Mutex } from 'async-mutex';
import { AppError } from './appError';

interface WriteLock {
  /** Runs writes one at a time. Rejects with "session_closed" once the lock is closed. */
  runWrite<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Resolves when the earlier writes have ended, after which their data can be erased. */
  closeWrites(): Promise<void>;
}

export function createWriteLock(): WriteLock {
  const mutex = new Mutex();
  let isClosed = false;
  return {
    runWrite: (operation) =>
      mutex.runExclusive(() => {
        if (isClosed) throw new AppError('session_closed', 'Write rejected: the lock is closed.');
        return operation();
      }),
    closeWrites: () =>
      mutex.runExclusive(() => {
        isClosed = true;
      }),
  };
}
