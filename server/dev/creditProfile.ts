import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { creditPurchase } from '../src/credits/purchases.js';

/** Adds `creditCount` credits to a profile, as one purchase that no store verified. */
export async function creditProfile(
  pool: Pool,
  userId: string,
  creditCount: number,
): Promise<void> {
  const transactionId = `dev:${randomUUID()}`;
  await creditPurchase(pool, { transactionId, userId, creditCount, isSandbox: false });
}
