import { runTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deleteRateLimits } from '../http/rateLimits.js';
import { enqueueJob } from '../jobQueue.js';
import { lockProfile, markProfileDeleted } from './profileQueries.js';
import { formatIsoWeek, retainScanUsage } from './scanQuota.js';
import type { AccountDeletion } from './schemas.js';
import { detachSessions } from './sessions.js';

/** Closes the account at once. A job erases its rows, which can take longer than a request may. */
export function deleteAccount(
  { pool, getCurrentTime }: Dependencies,
  userId: string,
): Promise<AccountDeletion> {
  return runTransaction(pool, async (transaction) => {
    const { authSubject, provider } = await lockProfile(transaction, userId);
    await retainScanUsage(transaction, userId, authSubject, formatIsoWeek(getCurrentTime()));
    const { encryptedRefreshToken } = await markProfileDeleted(transaction, userId);
    await detachSessions(transaction, userId);
    await enqueueJob(transaction, 'erase_account', { userId });
    await deleteRateLimits(transaction, userId);
    if (encryptedRefreshToken) {
      await enqueueJob(transaction, 'revoke_apple_token', { encryptedRefreshToken });
    }
    return { requiresManualRevocation: provider === 'apple' && !encryptedRefreshToken };
  });
}
