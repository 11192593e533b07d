import pLimit, { type LimitFunction } from 'p-limit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/pool.js';
import type { ErrorCode } from '../errorCodes.js';
import { HttpError } from './httpError.js';

const CONCURRENCY_RETRY_SECONDS = 2;

/** Allows `maxCount` requests for each key, in a window that starts with the first of them. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

interface ConcurrencyLimit {
  maxActiveCount: number;
  maxWaitingCount: number;
  errorCode: ErrorCode;
}

function createRateLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one request. Inside a transaction, a rollback also undoes the count. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createRateLimiter(database, limit).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new HttpError(
      429,
      'rate_limited',
      `The ${limit.name} limit of ${limit.maxCount} in ${limit.windowSeconds} s is exceeded.`,
      { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) },
    );
  }
}

/** Deletes the counts of `key` under every limit. */
export async function deleteRateLimits(database: Database, key: string): Promise<void> {
  await database.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = $1", [key]);
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}

/** Gives each key its own task queue in this process, and rejects a task when that queue is full. */
export function createConcurrencyLimit({
  maxActiveCount,
  maxWaitingCount,
  errorCode,
}: ConcurrencyLimit): <Result>(key: string, task: () => Promise<Result>) => Promise<Result> {
  const queues = new Map<string, { runTask: LimitFunction; taskCount: number }>();

  return async (key, task) => {
    const queue = queues.get(key) ?? { runTask: pLimit(maxActiveCount), taskCount: 0 };
    if (queue.taskCount >= maxActiveCount + maxWaitingCount) {
      throw new HttpError(429, errorCode, `${queue.taskCount} such requests are in progress.`, {
        'Retry-After': String(CONCURRENCY_RETRY_SECONDS),
      });
    }
    queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.runTask(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queues.delete(key);
    }
  };
}
