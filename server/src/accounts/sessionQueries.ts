import type { Database } from '../database/pool.js';

const SESSION_LIFETIME = "interval '90 days'";

export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  userId: string,
  now: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, now],
  );
}

/** `userId` is null once the account is deleted. */
export async function findActiveSession(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<{ userId: string | null; lastUsedAt: Date } | undefined> {
  const { rows } = await database.query<{ userId: string | null; lastUsedAt: Date }>(
    `SELECT user_id AS "userId", last_used_at AS "lastUsedAt" FROM sessions
     WHERE token_hash = $1 AND last_used_at + ${SESSION_LIFETIME} > $2`,
    [tokenHash, now],
  );
  return rows[0];
}

export async function renewSession(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await database.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
    tokenHash,
    now,
  ]);
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function detachSessions(database: Database, userId: string): Promise<void> {
  await database.query('UPDATE sessions SET user_id = NULL WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.query(`DELETE FROM sessions WHERE last_used_at + ${SESSION_LIFETIME} <= $1`, [
    now,
  ]);
}
