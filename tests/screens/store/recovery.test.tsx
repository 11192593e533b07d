import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AppError } from '@/src/lib/appError';
import { buildProfile } from '../../support/builders';
import {
  createErrorResponse,
  FakeResponse,
  hangRequest,
  throwNetworkError,
} from '../../support/fakeApi';
import { buildPurchase } from '../../support/fakeBilling';
import { advanceTime, launchApp, pressButton } from '../../support/renderApp';
import {
  BUY_LABEL,
  createStoreContext,
  findBalance,
  renderStore,
  VERIFY_ROUTE,
} from '../../support/storeContext';

/** Buys a pack while `failRequest` answers the verification, then restores the working handler. */
async function buyWithFailedVerification(failRequest: () => unknown = throwNetworkError) {
  const context = await renderStore();
  context.api.setHandler(VERIFY_ROUTE, failRequest);
  await pressButton(BUY_LABEL);
  context.api.restoreRoute(VERIFY_ROUTE);
  return context;
}

function findHomeBalance(creditBalance: number) {
  return screen.findByLabelText(`${creditBalance} Deep Analysis credits. Open the Store`);
}

test.each([
  ['a network error', throwNetworkError, 'Paid, not yet confirmed'],
  ['a 503', () => createErrorResponse(503, 'store_unavailable'), 'Paid, not yet confirmed'],
  ['a 429', () => createErrorResponse(429, 'rate_limited'), 'Paid, not yet confirmed'],
  ['a captive portal’s 200', () => '<html>', 'Paid, not yet confirmed'],
  ['a proxy’s 409', () => new FakeResponse(409, '<html>'), 'Paid, not yet confirmed'],
  ['a 402', () => createErrorResponse(402, 'purchase_pending'), 'Waiting for approval'],
])(
  'after %s the purchase is unfinished until the retry timer sends it',
  async (_name, failRequest, expectedTitle) => {
    const { billing } = await buyWithFailedVerification(failRequest);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(billing.unfinishedPurchases.size).toBe(1);

    await advanceTime(2000);

    expect(screen.getByText(/^10 credits added/)).toBeOnTheScreen();
    expect(billing.unfinishedPurchases.size).toBe(0);
  },
);

test('an unverified purchase is announced to screen readers', async () => {
  await buyWithFailedVerification();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Your payment is safe/),
    { priority: 'high' },
  );
});

test('killing the app between payment and verification loses nothing', async () => {
  const context = await buyWithFailedVerification(hangRequest);
  screen.unmount();
  expect(context.ledger).toEqual([]);

  await launchApp(context);

  expect(await findHomeBalance(10)).toBeOnTheScreen();
  expect(context.billing.unfinishedPurchases.size).toBe(0);
});

test('reconnecting resends the purchase at once, on any screen', async () => {
  const { ledger, setOnline } = await buyWithFailedVerification();
  await pressButton('Back');
  await act(async () => setOnline(false));

  await act(async () => setOnline(true));
  await advanceTime(0);

  expect(ledger).toMatchObject([{ delta: 10 }]);
  expect(await findHomeBalance(10)).toBeOnTheScreen();
});

test('Restore resends the purchase at once', async () => {
  const { ledger } = await buyWithFailedVerification();

  await pressButton('Restore');

  expect(ledger).toMatchObject([{ delta: 10 }]);
  expect(await screen.findByText('Bought 10 credits')).toBeOnTheScreen();
});

test('the retry delay doubles from 2 seconds up to 30 seconds', async () => {
  const { api } = await renderStore();
  const requestTimes: number[] = [];
  api.setHandler(VERIFY_ROUTE, () => {
    requestTimes.push(Date.now());
    throwNetworkError();
  });

  await pressButton(BUY_LABEL);
  await advanceTime(130_000);

  const offsetSeconds = requestTimes.map((time) => (time - Math.min(...requestTimes)) / 1000);
  expect(offsetSeconds).toEqual([0, 2, 6, 14, 30, 60, 90, 120]);
});

test('the retry timer stops with the session', async () => {
  const { billing } = await buyWithFailedVerification(hangRequest);
  screen.unmount();
  billing.restore.mockClear();

  await advanceTime(600_000);

  expect(billing.restore).not.toHaveBeenCalled();
});

test('a 409 finishes the purchase, and its stale balance is not shown', async () => {
  const { billing, serverData, api } = await renderStore();
  const body = { code: 'duplicate_purchase', message: '', creditsAdded: 10, creditBalance: 10 };
  api.setHandler(VERIFY_ROUTE, () => new FakeResponse(409, body));
  serverData.profile.creditBalance = 7;

  await pressButton(BUY_LABEL);

  expect(await findBalance(7)).toBeOnTheScreen();
  expect(billing.unfinishedPurchases.size).toBe(0);
});

test('a lost response is recovered after the server has consumed the purchase', async () => {
  const { api, billing, ledger } = await renderStore();
  api.interceptRouteOnce(VERIFY_ROUTE, (commitRequest) => {
    commitRequest();
    billing.unfinishedPurchases.clear();
    throwNetworkError();
  });
  billing.finishPurchase.mockRejectedValue(new AppError('billing_unavailable', ''));

  await pressButton(BUY_LABEL);
  await advanceTime(600_000);

  expect(screen.getByText(/^10 credits added/)).toBeOnTheScreen();
  expect(ledger).toMatchObject([{ delta: 10 }]);
  expect(billing.finishPurchase).toHaveBeenCalledTimes(1);
});

test('a failed finishPurchase is retried without another verification', async () => {
  const { api, billing } = await renderStore();
  billing.finishPurchase.mockRejectedValueOnce(new AppError('billing_unavailable', ''));

  await pressButton(BUY_LABEL);
  await advanceTime(2000);

  expect(billing.unfinishedPurchases.size).toBe(0);
  expect(api.listRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a repeated report of a finished purchase is not counted again', async () => {
  const { billing } = await renderStore();
  await pressButton(BUY_LABEL);

  await act(async () => billing.emitPurchase(buildPurchase()));
  await advanceTime(1000);

  expect(screen.getByText(/^10 credits added/)).toBeOnTheScreen();
});

test('a failing purchase does not block the next one', async () => {
  const context = await createStoreContext();
  context.billing.emitPurchase(buildPurchase());
  context.billing.emitPurchase(
    buildPurchase({ transactionId: 'transaction-2', receipt: 'receipt-2', packId: 'credits_3' }),
  );
  context.api.interceptRoute(VERIFY_ROUTE, (commitRequest, request) =>
    request.body.receipt === 'receipt-1' ? throwNetworkError() : commitRequest(),
  );

  await launchApp(context);

  expect(await findHomeBalance(3)).toBeOnTheScreen();
  expect([...context.billing.unfinishedPurchases.keys()]).toEqual(['transaction-1']);
});

test('another account’s purchase is credited when that account signs in', async () => {
  const context = await buyWithFailedVerification(() =>
    createErrorResponse(403, 'account_mismatch'),
  );
  screen.unmount();
  await context.services.tokenStorage.deleteToken();
  context.serverData.profile = buildProfile({
    id: '22222222-2222-4222-8222-222222222222',
    creditBalance: 0,
  });
  await launchApp(context);

  await pressButton('Sign in');

  expect(await findHomeBalance(10)).toBeOnTheScreen();
  expect(context.billing.unfinishedPurchases.size).toBe(0);
});

test.each([
  ['an unverified', throwNetworkError],
  ['a rejected', () => createErrorResponse(422, 'invalid_receipt')],
])('%s purchase is resent with the store’s refreshed receipt', async (_name, failRequest) => {
  const { api, billing } = await buyWithFailedVerification(failRequest);
  billing.unfinishedPurchases.set('transaction-1', buildPurchase({ receipt: 'refreshed' }));

  await pressButton('Restore');

  expect(api.listRequests(VERIFY_ROUTE).at(-1).body.receipt).toBe('refreshed');
});
