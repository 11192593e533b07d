import type { CheckoutOutcome, PackPrice, StorePurchase } from '@/src/services/billing';

export function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    transactionId: 'transaction-1',
    platform: 'ios',
    packId: 'credits_10',
    receipt: 'receipt-1',
    isPaid: true,
    ...overrides,
  };
}

export function createFakeBilling() {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const unfinishedPurchases = new Map<string, StorePurchase>();
  let purchaseCount = 0;

  /** Stores `purchase` until it is finished, and reports it to the current listeners. */
  function emitPurchase(purchase: StorePurchase) {
    unfinishedPurchases.set(purchase.transactionId, purchase);
    listeners.forEach((listener) => listener(purchase));
  }

  return {
    unfinishedPurchases,
    emitPurchase,
    listPacks: jest.fn(async (_packIds: string[]): Promise<PackPrice[]> => [
      { packId: 'credits_3', displayPrice: '£2.99', amount: 2.99, currency: 'GBP' },
      { packId: 'credits_10', displayPrice: '£7.99', amount: 7.99, currency: 'GBP' },
      { packId: 'credits_30', displayPrice: '£19.99', amount: 19.99, currency: 'GBP' },
    ]),
    buy: jest.fn(async (packId: string, _userId: string): Promise<CheckoutOutcome> => {
      purchaseCount += 1;
      const transactionId = `transaction-${purchaseCount}`;
      emitPurchase(buildPurchase({ packId, transactionId, receipt: `receipt-${purchaseCount}` }));
      return 'completed';
    }),
    restore: jest.fn(async () => [...unfinishedPurchases.values()]),
    finishPurchase: jest.fn(
      async (transactionId: string) => void unfinishedPurchases.delete(transactionId),
    ),
    watchPurchases(listener: (purchase: StorePurchase) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
