import { run, type Runner, type TaskList } from 'graphile-worker';
import { executeFollowUp } from '../analysis/followUpExecution.js';
import { executeRun } from '../analysis/runExecution.js';
import type { Dependencies } from '../dependencies.js';
import type { JobPayloads } from './jobQueue.js';
import { createWorkerLogger } from './workerLogger.js';

type TaskHandlers = {
  [TaskName in keyof JobPayloads]: (payload: JobPayloads[TaskName]) => Promise<void>;
};

/** A handler that rejects is retried with exponential backoff, so each one is idempotent. */
export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const { config, pool, logger } = dependencies;
  const taskHandlers: TaskHandlers = {
    execute_run: (payload) => executeRun(dependencies, payload),
    answer_follow_up: (payload) => executeFollowUp(dependencies, payload),
    delete_image: ({ storageKey }) => dependencies.imageStore.deleteImage(storageKey),
    revoke_apple_token: ({ encryptedRefreshToken }) =>
      dependencies.identityVerifier.revokeAppleToken(encryptedRefreshToken),
  };
  return run({
    pgPool: pool,
    concurrency: config.workerConcurrency,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: taskHandlers as TaskList,
  });
}
