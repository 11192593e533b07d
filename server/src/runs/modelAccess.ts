import type { ProfileRow } from '../accounts/profileQueries.js';
import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit } from '../http/rateLimits.js';

/** Checks consent, and counts the use: failed runs are free, so only this limit bounds them. */
export async function authorizeModelUse(transaction: Database, profile: ProfileRow): Promise<void> {
  if (!profile.hasAiConsent) {
    throw new HttpError(403, 'consent_required', 'hasAiConsent must be true to use the model.');
  }
  await consumeRateLimit(transaction, 'model_use', profile.id);
}
