import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';
import { AppError } from '@/src/lib/appError';
import type { Billing, CheckoutOutcome, StorePurchase } from './billing';

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

/** expo-iap reports a cancellation and Ask to Buy as errors. */
function convertCheckoutError(cause: unknown): CheckoutOutcome {
  const code = storeErrorSchema.safeParse(cause).data?.code ?? ErrorCode.Unknown;
  switch (code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'deferred';
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      throw new AppError('pack_unfinished', 'The pack has an unfinished purchase.', { cause });
    default:
      throw new AppError('checkout_failed', `requestPurchase failed with ${code}.`, { cause });
  }
}

/** A failure arrives as an error event, as a rejection, or as both. */
function runCheckout(packId: string, userId: string): Promise<CheckoutOutcome> {
  const request = {
    apple: { sku: packId, appAccountToken: userId },
    google: { skus: [packId], obfuscatedAccountId: userId },
  };
  return new Promise<CheckoutOutcome>((resolve, reject) => {
    const subscription = purchaseErrorListener(reject);
    requestPurchase({ type: 'in-app', request })
      .finally(() => subscription.remove())
      .then(() => resolve('completed'), reject);
  }).catch(convertCheckoutError);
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
      const message = `The store call failed: ${String(error)}`;
      throw new AppError('billing_unavailable', message, { cause: error });
    }
  }

  /** Returns null for a report without a receipt, which the server could not verify. */
  function registerPurchase(purchase: Purchase): StorePurchase | null {
    const receipt = purchase.purchaseToken;
    if (!receipt) return null;
    // Google assigns the order ID only after payment.
    const transactionId = platform === 'ios' ? purchase.id : receipt;
    nativePurchases.set(transactionId, purchase);
    const isPaid = purchase.purchaseState === 'purchased';
    return { transactionId, platform, packId: purchase.productId, receipt, isPaid };
  }

  return {
    async listPacks(packIds) {
      const products = await callStore(() => fetchProducts({ skus: packIds, type: 'in-app' }));
      return (products ?? []).map(({ id, displayPrice, price, currency }) => ({
        packId: id,
        displayPrice,
        amount: price ?? null,
        currency,
      }));
    },
    buy: (packId, userId) => callStore(() => runCheckout(packId, userId)),
    async restore() {
      // On iOS, getAvailablePurchases omits consumables.
      const listPurchases = platform === 'ios' ? getPendingTransactionsIOS : getAvailablePurchases;
      const purchases = await callStore(() => listPurchases());
      return purchases.map(registerPurchase).filter((purchase) => purchase !== null);
    },
    async finishPurchase(transactionId) {
      const purchase = nativePurchases.get(transactionId);
      if (!purchase)
        throw new AppError('unexpected', 'transactionId matches no reported purchase.');
      await callStore(() => finishTransaction({ purchase, isConsumable: true }));
      nativePurchases.delete(transactionId);
    },
    watchPurchases(listener) {
      const subscription = purchaseUpdatedListener((nativePurchase) => {
        const purchase = registerPurchase(nativePurchase);
        if (purchase) listener(purchase);
      });
      return () => subscription.remove();
    },
  };
}
