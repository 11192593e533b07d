import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import type { Session } from '../http/route.js';

const SESSION_LIFETIME = "interval '90 days'";
/** last_used_at is written at most this often, so that polling stays read-only. */
const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'unauthorized', 'The bearer token is missing, expired or revoked.');
  }
}

/** The app erases its local data on this code, and never on `unauthorized`. */
export class AccountDeletedError extends HttpError {
  constructor() {
    super(401, 'account_deleted', 'The account has been deleted.');
  }
}

function hashToken(sessionToken: string): Buffer {
  return createHash('sha256').update(sessionToken).digest();
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const sessionToken = randomBytes(32).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [hashToken(sessionToken), userId, now],
  );
  return sessionToken;
}

/** `userId` is null once the account is deleted. */
async function findActiveSession(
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

export async function authenticateRequest(
  { pool, getCurrentTime }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const sessionToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sessionToken) throw new UnauthorizedError();

  const now = getCurrentTime();
  const tokenHash = hashToken(sessionToken);
  const session = await findActiveSession(pool, tokenHash, now);
  if (!session) throw new UnauthorizedError();
  if (!session.userId) throw new AccountDeletedError();

  if (now.getTime() - session.lastUsedAt.getTime() > RENEWAL_INTERVAL_MS) {
    const statement = 'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1';
    await pool.query(statement, [tokenHash, now]);
  }
  return { userId: session.userId, tokenHash };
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
