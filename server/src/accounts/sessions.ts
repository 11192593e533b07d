import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import type { Session } from '../http/route.js';
import { findActiveSession, insertSession, renewSession } from './sessionQueries.js';

/** last_used_at is written at most this often, so that polling stays read-only. */
const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'unauthorized', 'The bearer token is missing, expired or revoked.');
  }
}

/** The app erases its local data on this code, and never on `unauthorized`. */
export class ProfileDeletedError extends HttpError {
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
  await insertSession(database, hashToken(sessionToken), userId, now);
  return sessionToken;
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
  if (!session.userId) throw new ProfileDeletedError();

  if (now.getTime() - session.lastUsedAt.getTime() > RENEWAL_INTERVAL_MS) {
    await renewSession(pool, tokenHash, now);
  }
  return { userId: session.userId, tokenHash };
}
