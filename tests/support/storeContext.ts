import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { LedgerEntry, PurchaseResult } from '@/src/lib/api/generated/types.gen';
import { NOW, USER_ID } from './builders';
import { FakeResponse, type FakeRequest } from './fakeApi';
import { launchApp } from './renderApp';
import { createTestContext } from './testContext';

export const VERIFY_ROUTE = 'POST /store/verify';
export const BUY_LABEL = 'Buy 10 credits for £7.99';

export function buildLedgerEntry(fields: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: randomUUID(),
    userId: USER_ID,
    delta: 3,
    reason: 'purchase',
    storeTransactionId: null,
    createdAt: NOW,
    ...fields,
  };
}

/** Adds store routes that credit each receipt once. The balance starts at 0. */
export async function createStoreContext() {
  const context = await createTestContext({ profile: { creditBalance: 0 } });
  const { api, serverData } = context;
  const ledger: LedgerEntry[] = [];
  const firstResults = new Map<string, PurchaseResult>();

  function creditReceipt({ body: { packId, receipt } }: FakeRequest) {
    const firstResult = firstResults.get(receipt);
    if (firstResult) {
      return new FakeResponse(409, { code: 'duplicate_purchase', message: '', ...firstResult });
    }
    const creditsAdded = Number(packId.replace('credits_', ''));
    serverData.profile.creditBalance += creditsAdded;
    ledger.unshift(buildLedgerEntry({ delta: creditsAdded }));
    firstResults.set(receipt, { creditsAdded, creditBalance: serverData.profile.creditBalance });
    return firstResults.get(receipt);
  }

  api.setHandler('GET /store/packs', () =>
    [3, 10, 30].map((creditCount) => ({ id: `credits_${creditCount}`, creditCount })),
  );
  api.setHandler('GET /store/history', () => ledger);
  api.setHandler(VERIFY_ROUTE, creditReceipt);
  return { ...context, billing: context.services.billing, ledger, creditReceipt };
}

export async function renderStore(initialUrl = '/store') {
  const context = await createStoreContext();
  await launchApp(context, initialUrl);
  return context;
}

export function findBalance(creditBalance: number) {
  return screen.findByLabelText(new RegExp(`^Balance: ${creditBalance} Deep Analysis credit`));
}
