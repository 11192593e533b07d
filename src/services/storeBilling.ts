import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';
import { AppError } from '@/src/lib/appError';
import type { Billing, CheckoutOutcome, StorePurchase } from './billing';

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

function throwUnavailableError(cause: unknown): never {
  throw new AppError('billing_unavailable', `The store call failed: ${String(cause)}`, { cause });
}

/** expo-iap reports a cancellation and Ask to Buy as errors. */
function convertCheckoutError(cause: unknown): CheckoutOutcome {
  switch (storeErrorSchema.safeParse(cause).data?.code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'deferred';
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      throw new AppError('pack_unfinished', 'The pack has an unfinished purchase.', { cause });
    default:
      throw new AppError('checkout_failed', `requestPurchase failed: ${String(cause)}`, { cause });
  }
}

/** Returns the billing of the App Store on iOS, and of Google Play on Android. */
export function createStoreBilling(): Billing {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // finishTransaction takes the object that expo-iap reported.
  const nativePurchases = new Map<string, Purchase>();
  let connection: Promise<unknown> | undefined;

  /** A failed call drops the connection, so the next call opens a new one. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= initConnection());
      return await operation();
    } catch (error) {
      connection = undefined;
      if (error instanceof AppError) throw error;
      return throwUnavailableError(error);
    }
  }

  function registerPurchase(purchase: Purchase): StorePurchase {
    const receipt = purchase.purchaseToken ?? '';
    // Google assigns the order ID only after payment.
    const transactionId = platform === 'ios' ? purchase.id : receipt;
    nativePurchases.set(transactionId, purchase);
    const isPaid = purchase.purchaseState === 'purchased';
    return { transactionId, platform, packId: purchase.productId, receipt, isPaid };
  }

  return {
    async listPacks(packIds) {
      const products = await callStore(() => fetchProducts({ skus: packIds, type: 'in-app' }));
      return (products ?? []).map(({ id, displayPrice }) => ({ packId: id, displayPrice }));
    },
    buy: (packId, userId) =>
      callStore(() =>
        requestPurchase({
          type: 'in-app',
          request: {
            apple: { sku: packId, appAccountToken: userId },
            google: { skus: [packId], obfuscatedAccountId: userId },
          },
        }).then((): CheckoutOutcome => 'completed', convertCheckoutError),
      ),
    async restore() {
      // On iOS, getAvailablePurchases omits consumables.
      const listPurchases = platform === 'ios' ? getPendingTransactionsIOS : getAvailablePurchases;
      return (await callStore(() => listPurchases())).map(registerPurchase);
    },
    async finishPurchase(transactionId) {
      const purchase = nativePurchases.get(transactionId);
      if (!purchase) return;
      await callStore(() => finishTransaction({ purchase, isConsumable: true }));
      nativePurchases.delete(transactionId);
    },
    watchPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) =>
        listener(registerPurchase(purchase)),
      );
      return () => subscription.remove();
    },
  };
}
