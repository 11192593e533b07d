import { run, type TaskList } from 'graphile-worker';
import { deleteProfile } from '../accounts/profileQueries.js';
import { syncGoogleRefunds } from '../credits/storeNotifications.js';
import type { Dependencies } from '../dependencies.js';
import type { JobPayloads } from '../jobQueue.js';
import { createWorkerLogger } from '../logger.js';
import { executeFollowUp } from '../runs/followUpExecution.js';
import { executeRun } from '../runs/runExecution.js';

/** Hourly, once across all server processes. Its 5 attempts end before the next hour begins. */
const CRONTAB = '0 * * * * sync_google_refunds ?max=5';

const BACKGROUND_CONCURRENCY = 4;

type ModelTaskName = 'execute_run' | 'answer_follow_up';
type TaskHandlers = {
  [TaskName in keyof JobPayloads]: (payload: JobPayloads[TaskName]) => Promise<void>;
};

/**
 * Model jobs and background jobs have separate workers, so that a backlog of one kind never delays
 * the other. A handler that rejects is retried with exponential backoff, so each one is idempotent.
 * Resolves to a function that waits for the jobs in progress and stops the workers.
 */
export async function startWorkers(dependencies: Dependencies): Promise<() => Promise<void>> {
  const { config, pool, logger } = dependencies;
  const modelTasks: Pick<TaskHandlers, ModelTaskName> = {
    execute_run: (payload) => executeRun(dependencies, payload),
    answer_follow_up: (payload) => executeFollowUp(dependencies, payload),
  };
  const backgroundTasks: Omit<TaskHandlers, ModelTaskName> = {
    delete_image: ({ storageKey }) => dependencies.imageStore.deleteImage(storageKey),
    erase_account: ({ userId }) => deleteProfile(pool, userId),
    revoke_apple_token: ({ encryptedRefreshToken }) =>
      dependencies.identityVerifier.revokeAppleToken(encryptedRefreshToken),
    consume_google_purchase: (purchaseKey) =>
      dependencies.purchaseVerifier.consumeGooglePurchase(purchaseKey),
    sync_google_refunds: () => syncGoogleRefunds(dependencies),
  };

  const options = { pgPool: pool, logger: createWorkerLogger(logger), noHandleSignals: true };
  const modelRunner = await run({
    ...options,
    taskList: modelTasks as TaskList,
    concurrency: config.workerConcurrency,
    parsedCronItems: [],
  });
  const backgroundRunner = await run({
    ...options,
    taskList: backgroundTasks as TaskList,
    concurrency: BACKGROUND_CONCURRENCY,
    crontab: CRONTAB,
  });
  return async () => {
    await Promise.all([modelRunner.stop(), backgroundRunner.stop()]);
  };
}
