import type { Database } from './database/pool.js';

export interface JobPayloads {
  execute_run: { userId: string; investigationId: string; runId: string };
  answer_follow_up: { userId: string; investigationId: string; followUpId: string };
  /** Enqueued by the enqueue_image_deletion trigger. */
  delete_image: { storageKey: string };
  erase_account: { userId: string };
  revoke_apple_token: { encryptedRefreshToken: string };
  consume_google_purchase: { productId: string; token: string };
  /** Enqueued by the worker's crontab. */
  sync_google_refunds: object;
}

/** Enqueues a job that becomes visible to workers when `transaction` commits. */
export async function enqueueJob<TaskName extends keyof JobPayloads>(
  transaction: Database,
  taskName: TaskName,
  payload: JobPayloads[TaskName],
): Promise<void> {
  // Priority -1 runs before delete_image, which one account deletion enqueues by the thousand.
  await transaction.query('SELECT graphile_worker.add_job($1, $2, priority => -1)', [
    taskName,
    payload,
  ]);
}
