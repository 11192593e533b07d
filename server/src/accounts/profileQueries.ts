import type { QueryResult } from 'pg';
import { getSingleRow, type Database } from '../database/pool.js';
import { MAX_DISPLAY_NAME_LENGTH, type IdentityProvider } from './schemas.js';
import { AccountDeletedError } from './sessions.js';

export interface ProfileRow {
  id: string;
  authSubject: string;
  provider: IdentityProvider;
  email: string | null;
  displayName: string | null;
  createdAt: string;
  creditBalance: number;
  streak: number;
  lastChallengeDate: string | null;
  consentProviderName: string | null;
  consentVersion: number;
}

const SELECT_PROFILE = `
  SELECT id, auth_subject AS "authSubject", split_part(auth_subject, ':', 1) AS provider, email,
    display_name AS "displayName", to_json(created_at) AS "createdAt",
    credit_balance AS "creditBalance", streak, to_json(last_challenge_date) AS "lastChallengeDate",
    consent_provider_name AS "consentProviderName", consent_version AS "consentVersion"
  FROM profiles WHERE id = $1 AND NOT is_deleted`;

function requireProfile({ rows }: QueryResult<ProfileRow>): ProfileRow {
  if (!rows[0]) throw new AccountDeletedError();
  return rows[0];
}

export async function selectProfile(database: Database, userId: string): Promise<ProfileRow> {
  return requireProfile(await database.query<ProfileRow>(SELECT_PROFILE, [userId]));
}

/** Serializes a user's charges, counts and deletion. Lock the profile before an investigation. */
export async function lockProfile(transaction: Database, userId: string): Promise<ProfileRow> {
  return requireProfile(
    await transaction.query<ProfileRow>(`${SELECT_PROFILE} FOR NO KEY UPDATE`, [userId]),
  );
}

/** Returns the profile ID. A stored name is kept, because the user may have edited it. */
export async function upsertProfile(
  database: Database,
  profile: {
    authSubject: string;
    email: string | null;
    displayName: string | null;
    encryptedAppleRefreshToken: string | null;
  },
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO profiles (auth_subject, email, display_name, encrypted_apple_refresh_token)
     VALUES ($1, $2, left($3, ${MAX_DISPLAY_NAME_LENGTH}), $4)
     ON CONFLICT (auth_subject) DO UPDATE SET
       email = coalesce(excluded.email, profiles.email),
       display_name = coalesce(profiles.display_name, excluded.display_name),
       encrypted_apple_refresh_token =
         coalesce(excluded.encrypted_apple_refresh_token, profiles.encrypted_apple_refresh_token)
     RETURNING id`,
    [profile.authSubject, profile.email, profile.displayName, profile.encryptedAppleRefreshToken],
  );
  return getSingleRow(result).id;
}

export async function updateDisplayName(
  database: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await database.query('UPDATE profiles SET display_name = $2 WHERE id = $1', [
    userId,
    displayName,
  ]);
}

/** Removes the identity of a locked profile, which frees its authSubject for a new sign-up. */
export async function markProfileDeleted(
  transaction: Database,
  userId: string,
): Promise<{ encryptedRefreshToken: string | null }> {
  return getSingleRow(
    await transaction.query<{ encryptedRefreshToken: string | null }>(
      `UPDATE profiles
       SET is_deleted = true, auth_subject = 'deleted:' || id, email = NULL, display_name = NULL
       WHERE id = $1 RETURNING encrypted_apple_refresh_token AS "encryptedRefreshToken"`,
      [userId],
    ),
  );
}

/** Deletes a profile and, by cascade, every row that belongs to it. */
export async function deleteProfile(database: Database, userId: string): Promise<void> {
  await database.query('DELETE FROM profiles WHERE id = $1', [userId]);
}
