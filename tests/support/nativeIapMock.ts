import { EventEmitter } from 'node:events';
import type { ErrorCode, Purchase } from 'expo-iap';
import { Platform } from 'react-native';

let purchaseCount = 0;

/** Each purchase has its own `id`, because expo-iap drops repeated iOS events process-wide. */
export function buildNativePurchase(fields: Partial<Purchase> = {}) {
  purchaseCount += 1;
  const id = `order-${purchaseCount}`;
  return {
    id,
    transactionId: id,
    productId: 'credits_10',
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    quantity: 1,
    isAutoRenewing: false,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: 1_799_487_480_000,
    ...fields,
  };
}

/** The native modules reject with the error's JSON inside the message. */
export function buildNativeError(code: ErrorCode) {
  return new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);
}

const events = new EventEmitter();

/** Replaces the Swift and Kotlin side of expo-iap. The package's JavaScript runs unchanged. */
export const nativeIap = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  getAvailableItems: jest.fn(),
  finishTransaction: jest.fn(),
  consumePurchaseAndroid: jest.fn(),
  addListener(eventName: string, listener: (payload: unknown) => void) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
};

export function emitNativeEvent(eventName: 'purchase-updated' | 'purchase-error', payload: object) {
  events.emit(eventName, payload);
}

beforeEach(() => {
  events.removeAllListeners();
  for (const member of Object.values(nativeIap)) {
    if (jest.isMockFunction(member)) member.mockReset().mockResolvedValue([]);
  }
  nativeIap.initConnection.mockResolvedValue(true);
  jest
    .spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule')
    .mockReturnValue(nativeIap);
});
