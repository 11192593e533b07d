import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import type { ProfileRow } from './profileQueries.js';
import type { ProfileUpdate } from './schemas.js';

/** Checked at admission and before every model request. */
export function hasModelConsent(
  profile: Pick<ProfileRow, 'consentProviderName'>,
  providerName: string,
): boolean {
  return profile.consentProviderName === providerName;
}

/** Rejects an agreement to another provider, and one that predates a withdrawal. */
export async function grantConsent(
  transaction: Database,
  profile: ProfileRow,
  agreement: ProfileUpdate,
  providerName: string,
): Promise<void> {
  const { modelProviderName, consentVersion } = agreement;
  if (modelProviderName === undefined) {
    throw new HttpError(403, 'consent_required', 'An agreement must name modelProviderName.');
  }
  if (modelProviderName !== providerName || consentVersion !== profile.consentVersion) {
    const message = `An agreement needs modelProviderName "${providerName}" and consentVersion ${profile.consentVersion}.`;
    throw new HttpError(409, 'consent_outdated', message);
  }
  await transaction.query('UPDATE profiles SET consent_provider_name = $2 WHERE id = $1', [
    profile.id,
    providerName,
  ]);
}

export async function withdrawConsent(transaction: Database, userId: string): Promise<void> {
  await transaction.query(
    `UPDATE profiles SET consent_provider_name = NULL, consent_version = consent_version + 1
     WHERE id = $1`,
    [userId],
  );
}
