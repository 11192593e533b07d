import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** graphile-worker logs every job, so only its errors are kept above the debug level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}
