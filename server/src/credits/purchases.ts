import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction, type Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { enqueueJob } from '../jobQueue.js';
import { insertPurchaseEntry } from './ledgerQueries.js';
import {
  AccountMismatchError,
  DuplicatePurchaseError,
  PurchaseRefundedError,
} from './purchaseErrors.js';
import type { VerifiedPurchase } from './purchaseVerifier.js';
import type { PurchaseRequest, PurchaseResult } from './schemas.js';
import {
  countSandboxCredits,
  lockStoreTransaction,
  upsertCreditedTransaction,
} from './storeTransactionQueries.js';

const VERIFICATION_LIMIT: RateLimit = {
  name: 'purchase_verification',
  maxCount: 600,
  windowSeconds: 3600,
};

const SANDBOX_CREDIT_LIMIT = 200;

type CreditOutcome =
  | { kind: 'credited' | 'duplicate'; result: PurchaseResult }
  | { kind: 'account_mismatch' | 'refunded' | 'sandbox_limit' };

async function exceedsSandboxLimit(
  transaction: Database,
  { userId, creditCount, isSandbox }: VerifiedPurchase,
): Promise<boolean> {
  if (!isSandbox) return false;
  return (await countSandboxCredits(transaction, userId)) + creditCount > SANDBOX_CREDIT_LIMIT;
}

/** Credits `purchase` at most once, however often and from whichever route it arrives. */
export function creditPurchase(pool: Pool, purchase: VerifiedPurchase): Promise<CreditOutcome> {
  return runTransaction(pool, async (transaction) => {
    const stored = await lockStoreTransaction(transaction, purchase.transactionId);
    if (stored?.userId && stored.userId !== purchase.userId) return { kind: 'account_mismatch' };
    if (stored?.firstResult) return { kind: 'duplicate', result: stored.firstResult };
    if (stored?.status === 'refunded') return { kind: 'refunded' };

    const profile = await lockProfile(transaction, purchase.userId);
    if (await exceedsSandboxLimit(transaction, purchase)) return { kind: 'sandbox_limit' };

    const result = {
      creditsAdded: purchase.creditCount,
      creditBalance: profile.creditBalance + purchase.creditCount,
    };
    await upsertCreditedTransaction(transaction, purchase, result);
    await insertPurchaseEntry(transaction, purchase);
    if (purchase.googlePurchaseKey) {
      await enqueueJob(transaction, 'consume_google_purchase', purchase.googlePurchaseKey);
    }
    return { kind: 'credited', result };
  });
}

export async function verifyPurchase(
  { pool, purchaseVerifier }: Dependencies,
  userId: string,
  request: PurchaseRequest,
): Promise<PurchaseResult> {
  await consumeRateLimit(pool, VERIFICATION_LIMIT, userId);
  const outcome = await creditPurchase(pool, await purchaseVerifier.verifyReceipt(request, userId));
  switch (outcome.kind) {
    case 'credited':
      return outcome.result;
    case 'duplicate':
      throw new DuplicatePurchaseError(outcome.result);
    case 'account_mismatch':
      throw new AccountMismatchError();
    case 'refunded':
      throw new PurchaseRefundedError();
    case 'sandbox_limit': {
      const message = `Sandbox purchases add at most ${SANDBOX_CREDIT_LIMIT} credits to an account.`;
      throw new HttpError(422, 'sandbox_limit', message);
    }
  }
}
