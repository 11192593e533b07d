import type { ProfileRow } from '../accounts/profileQueries.js';
import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';

const MODEL_USE_LIMIT: RateLimit = { name: 'model_use', maxCount: 60, windowSeconds: 3600 };

/** Checks consent, and counts the use: failed runs are free, so only this limit bounds them. */
export async function authorizeModelUse(transaction: Database, profile: ProfileRow): Promise<void> {
  if (!profile.hasAiConsent) {
    throw new HttpError(403, 'consent_required', 'hasAiConsent must be true to use the model.');
  }
  await consumeRateLimit(transaction, MODEL_USE_LIMIT, profile.id);
}
