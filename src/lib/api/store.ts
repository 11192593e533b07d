import { z } from 'zod';
import { ApiError } from '../appError';
import { parseResponseBody, type ApiClient } from './client';
import type {
  CreditPack,
  LedgerEntry,
  PurchaseRequest,
  PurchaseResult,
} from './generated/types.gen';
import { zCreditPack, zLedgerEntry, zPurchaseResult } from './generated/zod.gen';

export function listCreditPacks(api: ApiClient): Promise<CreditPack[]> {
  return api.requestJson(z.array(zCreditPack), { url: '/store/packs' });
}

export const LEDGER_PAGE_SIZE = 50;

/** `page` counts from 1, newest entries first. */
export function listLedgerEntries(api: ApiClient, page: number): Promise<LedgerEntry[]> {
  return api.requestJson(z.array(zLedgerEntry), { url: '/store/history', params: { page } });
}

/** A duplicate resolves to the first result, whose `creditBalance` may be stale. */
export async function verifyPurchase(
  api: ApiClient,
  { platform, packId, receipt }: PurchaseRequest,
): Promise<PurchaseResult> {
  const data = { platform, packId, receipt };
  try {
    return await api.requestJson(zPurchaseResult, { method: 'POST', url: '/store/verify', data });
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'duplicate_purchase') throw error;
    return parseResponseBody(zPurchaseResult, error.body);
  }
}
