import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from '@/src/services/storeBilling';
import { USER_ID } from '../support/builders';
import {
  buildNativeError,
  buildNativePurchase,
  emitNativeEvent,
  nativeIap,
} from '../support/nativeIapMock';

const isIos = Platform.OS === 'ios';
const listNativePurchases = isIos
  ? nativeIap.getPendingTransactionsIOS
  : nativeIap.getAvailableItems;
const finishNativePurchase = isIos ? nativeIap.finishTransaction : nativeIap.consumePurchaseAndroid;

test('listPacks returns the store’s own price strings', async () => {
  const platform = Platform.OS;
  nativeIap.fetchProducts.mockResolvedValue([
    { id: 'credits_3', platform, displayPrice: '2,99 €', price: 2.99, currency: 'EUR' },
    { id: 'credits_10', platform, displayPrice: '7,99 €', currency: 'EUR' },
  ]);

  expect(await createStoreBilling().listPacks(['credits_3', 'credits_10', 'credits_30'])).toEqual([
    { packId: 'credits_3', displayPrice: '2,99 €', amount: 2.99, currency: 'EUR' },
    { packId: 'credits_10', displayPrice: '7,99 €', amount: null, currency: 'EUR' },
  ]);
});

test('concurrent calls share one connection', async () => {
  const billing = createStoreBilling();

  await Promise.all([billing.restore(), billing.listPacks(['credits_3'])]);

  expect(nativeIap.initConnection).toHaveBeenCalledTimes(1);
});

test.each(['initConnection', 'fetchProducts'] as const)(
  'a failed %s gives billing_unavailable, and the next call reconnects',
  async (methodName) => {
    nativeIap[methodName].mockRejectedValueOnce(buildNativeError(ErrorCode.ServiceDisconnected));
    const billing = createStoreBilling();

    await expect(billing.listPacks(['credits_3'])).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
    await billing.listPacks(['credits_3']);

    expect(nativeIap.initConnection).toHaveBeenCalledTimes(2);
  },
);

test('buy binds the purchase to the profile ID and leaves it unfinished', async () => {
  expect(await createStoreBilling().buy('credits_10', USER_ID)).toBe('completed');

  expect(nativeIap.requestPurchase.mock.lastCall[0]).toMatchObject(
    isIos
      ? { type: 'in-app', request: { apple: { sku: 'credits_10', appAccountToken: USER_ID } } }
      : { type: 'in-app', skus: ['credits_10'], obfuscatedAccountId: USER_ID },
  );
  expect(finishNativePurchase).not.toHaveBeenCalled();
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'deferred'],
  [ErrorCode.Pending, 'deferred'],
])('buy resolves the rejection %s as %s', async (nativeCode, expectedOutcome) => {
  nativeIap.requestPurchase.mockRejectedValue(buildNativeError(nativeCode));

  expect(await createStoreBilling().buy('credits_10', USER_ID)).toBe(expectedOutcome);
});

test.each([
  [ErrorCode.AlreadyOwned, 'pack_unfinished'],
  [ErrorCode.DuplicatePurchase, 'pack_unfinished'],
  [ErrorCode.NetworkError, 'checkout_failed'],
])('buy rejects %s as %s', async (nativeCode, expectedCode) => {
  nativeIap.requestPurchase.mockRejectedValue(buildNativeError(nativeCode));

  await expect(createStoreBilling().buy('credits_10', USER_ID)).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('buy reads an outcome that arrives only as an error event', async () => {
  nativeIap.requestPurchase.mockImplementation(async () =>
    emitNativeEvent('purchase-error', { code: 'deferred-payment', message: 'Deferred' }),
  );

  expect(await createStoreBilling().buy('credits_10', USER_ID)).toBe('deferred');
});

test('restore lists the unfinished purchases', async () => {
  listNativePurchases.mockResolvedValue([buildNativePurchase({ id: '2000000123' })]);

  expect(await createStoreBilling().restore()).toEqual([
    {
      transactionId: isIos ? '2000000123' : 'purchase-token',
      platform: Platform.OS,
      packId: 'credits_10',
      receipt: 'purchase-token',
      isPaid: true,
    },
  ]);
});

test.each(['pending', 'unknown'] as const)(
  'purchaseState %s is not paid',
  async (purchaseState) => {
    listNativePurchases.mockResolvedValue([buildNativePurchase({ purchaseState })]);

    expect(await createStoreBilling().restore()).toMatchObject([{ isPaid: false }]);
  },
);

test('restore omits a purchase without a receipt', async () => {
  listNativePurchases.mockResolvedValue([buildNativePurchase({ purchaseToken: null })]);

  expect(await createStoreBilling().restore()).toEqual([]);
});

test('watchPurchases reports purchases until it is unsubscribed', () => {
  const listener = jest.fn();
  const unwatchPurchases = createStoreBilling().watchPurchases(listener);

  emitNativeEvent('purchase-updated', buildNativePurchase({ purchaseToken: 'first' }));
  unwatchPurchases();
  emitNativeEvent('purchase-updated', buildNativePurchase({ purchaseToken: 'second' }));

  expect(listener.mock.calls).toMatchObject([[{ receipt: 'first', isPaid: true }]]);
});

test('finishPurchase finishes the purchase as a consumable', async () => {
  const nativePurchase = buildNativePurchase();
  listNativePurchases.mockResolvedValue([nativePurchase]);
  const billing = createStoreBilling();

  for (const { transactionId } of await billing.restore())
    await billing.finishPurchase(transactionId);

  expect(finishNativePurchase.mock.calls).toEqual([
    isIos ? [nativePurchase, true] : ['purchase-token'],
  ]);
});
