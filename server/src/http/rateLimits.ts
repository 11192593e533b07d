import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/pool.js';
import { HttpError } from './httpError.js';

const WINDOW_SECONDS = 3600;

/** Requests allowed in one window: for each IP address (sign_in) or each user (the rest). */
const REQUEST_LIMITS = { sign_in: 2000, upload: 1000, model_use: 60, purchase_verification: 600 };

/** Counts one request. Inside a transaction, a rollback also undoes the count. */
export async function consumeRateLimit(
  database: Database,
  limitName: keyof typeof REQUEST_LIMITS,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: REQUEST_LIMITS[limitName],
    duration: WINDOW_SECONDS,
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new HttpError(
      429,
      'rate_limited',
      `The ${limitName} limit of ${REQUEST_LIMITS[limitName]} requests per hour is exceeded.`,
      { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) },
    );
  }
}

export async function deleteRateLimits(database: Database, key: string): Promise<void> {
  const keys = Object.keys(REQUEST_LIMITS).map((limitName) => `${limitName}:${key}`);
  await database.query('DELETE FROM rate_limits WHERE key = ANY($1)', [keys]);
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}
