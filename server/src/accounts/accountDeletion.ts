import { formatIsoWeek } from './scanQuota.js';
import { retainScanUsage } from './scanUsageQueries.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { deleteRateLimits } from '../http/rateLimits.js';
import { enqueueJob } from '../jobQueue.js';
import { deleteProfile, lockProfile } from './profileQueries.js';
import type { AccountDeletion } from './schemas.js';

export function deleteAccount(
  { pool, getCurrentTime }: Dependencies,
  userId: string,
): Promise<AccountDeletion> {
  return runTransaction(pool, async (transaction) => {
    const { authSubject, provider } = await lockProfile(transaction, userId);
    await retainScanUsage(transaction, userId, authSubject, formatIsoWeek(getCurrentTime()));
    const { encryptedRefreshToken } = await deleteProfile(transaction, userId);
    await deleteRateLimits(transaction, userId);
    if (encryptedRefreshToken) {
      await enqueueJob(transaction, 'revoke_apple_token', { encryptedRefreshToken });
    }
    return { requiresManualRevocation: provider === 'apple' && !encryptedRefreshToken };
  });
}
