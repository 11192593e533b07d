import { AccountMismatchError, StoreUnavailableError } from '../purchaseErrors.js';
import type { PurchaseVerifier } from '../purchaseVerifier.js';
import {
  createAppStoreVerifiers,
  verifyAppleNotification,
  verifyAppleTransaction,
  type AppStoreVerifiers,
} from './appStore.js';
import {
  consumeGooglePurchase,
  createGooglePlayClient,
  listGoogleRefunds,
  verifyGooglePurchase,
  type GooglePlayClient,
} from './googlePlay.js';
import type { StoreConfig } from './storeConfig.js';

export function createStoreVerifier({ apple, google }: StoreConfig): PurchaseVerifier {
  const appStore = apple && createAppStoreVerifiers(apple);
  const googlePlay = google && createGooglePlayClient(google);

  function requireAppStore(): AppStoreVerifiers {
    if (!appStore) throw new StoreUnavailableError('the APPLE_* variables are not set');
    return appStore;
  }

  function requireGooglePlay(): GooglePlayClient {
    if (!googlePlay) throw new StoreUnavailableError('the GOOGLE_PLAY_* variables are not set');
    return googlePlay;
  }

  return {
    async verifyReceipt(request, userId) {
      const purchase =
        request.platform === 'ios'
          ? await verifyAppleTransaction(requireAppStore(), request.receipt)
          : await verifyGooglePurchase(requireGooglePlay(), request);
      if (purchase.userId !== userId) throw new AccountMismatchError();
      return purchase;
    },
    verifyAppleNotification: async (payload) => verifyAppleNotification(requireAppStore(), payload),
    consumeGooglePurchase: async (key) => consumeGooglePurchase(requireGooglePlay(), key),
    listGoogleRefunds: async () => (googlePlay ? listGoogleRefunds(googlePlay) : []),
  };
}
