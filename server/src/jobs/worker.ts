import { run, type Runner, type TaskList } from 'graphile-worker';
import { executeFollowUp } from '../runs/followUpExecution.js';
import { executeRun } from '../runs/runExecution.js';
import { syncGoogleRefunds } from '../credits/storeNotifications.js';
import type { Dependencies } from '../dependencies.js';
import type { JobPayloads } from '../jobQueue.js';
import { createWorkerLogger } from '../database/workerLogger.js';

/** Hourly, once across all server processes. Its 5 attempts end before the next hour begins. */
const CRONTAB = '0 * * * * sync_google_refunds ?max=5';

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
    consume_google_purchase: (purchaseKey) =>
      dependencies.purchaseVerifier.consumeGooglePurchase(purchaseKey),
    sync_google_refunds: () => syncGoogleRefunds(dependencies),
  };
  return run({
    pgPool: pool,
    concurrency: config.workerConcurrency,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: taskHandlers as TaskList,
  });
}
