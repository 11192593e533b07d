import { ApiError } from '../appError';
import { parseResponseBody, requestList, type ApiClient } from './client';
import type {
  CreditPack,
  LedgerEntry,
  PurchaseRequest,
  PurchaseResult,
} from './generated/types.gen';
import { zCreditPack, zLedgerEntry, zPurchaseResult } from './generated/zod.gen';

export async function listCreditPacks(api: ApiClient): Promise<CreditPack[]> {
  return (await requestList(api, zCreditPack, { url: '/store/packs' })).items;
}

const LEDGER_PAGE_SIZE = 50;

/** `page` counts from 1, newest entries first. */
export async function getLedgerPage(
  api: ApiClient,
  page: number,
): Promise<{ entries: LedgerEntry[]; nextPage: number | null }> {
  const { items, receivedCount } = await requestList(api, zLedgerEntry, {
    url: '/store/history',
    params: { page },
  });
  return { entries: items, nextPage: receivedCount < LEDGER_PAGE_SIZE ? null : page + 1 };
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
