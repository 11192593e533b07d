import { hasModelConsent } from '../accounts/consent.js';
import { lockProfile, type ProfileRow } from '../accounts/profileQueries.js';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { lockInvestigation, type LockedInvestigation } from '../investigations/queries.js';
import { getInvestigation, runRecordWrite } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';
import { countModelUses, insertModelUse, lockModelUses } from './modelUseQueries.js';

const MODEL_USE_LIMIT: RateLimit = { name: 'model_use', maxCount: 60, windowSeconds: 3600 };
const MAX_UNCHARGED_USES = 20;
const BUSY_RETRY_SECONDS = 5;

export interface Admission {
  transaction: Database;
  profile: ProfileRow;
  investigation: LockedInvestigation;
}

/** Runs `admitRequest` with the profile and the record locked, and returns the new record. */
export function runAdmissionTransaction(
  { pool }: Dependencies,
  userId: string,
  investigationId: string,
  admitRequest: (admission: Admission) => Promise<void>,
): Promise<Investigation> {
  return runRecordWrite(pool, userId, async (transaction) => {
    const profile = await lockProfile(transaction, userId);
    const investigation = await lockInvestigation(transaction, userId, investigationId);
    await admitRequest({ transaction, profile, investigation });
    return getInvestigation(transaction, userId, investigationId);
  });
}

export async function authorizeModelUse(
  { visionModel }: Dependencies,
  { transaction, profile }: Admission,
): Promise<void> {
  if (!hasModelConsent(profile, visionModel.providerName)) {
    throw new HttpError(403, 'consent_required', 'hasAiConsent must be true to use the model.');
  }
  await consumeRateLimit(transaction, MODEL_USE_LIMIT, profile.id);
}

/** Takes a position in the queue of all accounts, and returns the deadline of the use. */
export async function reserveModelUse(
  { config, getCurrentTime }: Dependencies,
  { transaction, profile, investigation }: Admission,
  requestId: string,
): Promise<Date> {
  await lockModelUses(transaction);
  const now = getCurrentTime();
  const { waitingCount, inProgressCount, unchargedCount, unchargedResetSeconds } =
    await countModelUses(transaction, profile.authSubject, now);

  if (unchargedCount >= MAX_UNCHARGED_USES) {
    const message = `${unchargedCount} runs and follow-ups ended uncharged within 24 hours.`;
    throw new HttpError(429, 'uncharged_run_limit', message, {
      'Retry-After': String(unchargedResetSeconds),
    });
  }
  // An account leaves half the workers to others, and each use in progress can end uncharged.
  const maxInProgressCount = Math.min(
    config.workerConcurrency / 2,
    MAX_UNCHARGED_USES - unchargedCount,
  );
  if (waitingCount >= config.workerConcurrency || inProgressCount >= maxInProgressCount) {
    const message = `${waitingCount} runs are waiting, and this account has ${inProgressCount} in progress.`;
    throw new HttpError(503, 'model_busy', message, { 'Retry-After': String(BUSY_RETRY_SECONDS) });
  }

  const deadlineAt = new Date(now.getTime() + config.analysisTimeoutMs);
  const use = { investigationId: investigation.id, requestId };
  await insertModelUse(transaction, profile.authSubject, use, deadlineAt);
  return deadlineAt;
}
