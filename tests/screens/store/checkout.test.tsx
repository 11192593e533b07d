import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError } from '@/src/lib/appError';
import { USER_ID } from '../../support/builders';
import { createErrorResponse, hangRequest } from '../../support/fakeApi';
import { buildPurchase } from '../../support/fakeBilling';
import { doublePressButton } from '../../support/flows';
import { advanceTime, enterText, pressButton, pressControl } from '../../support/renderApp';
import { BUY_LABEL, findBalance, renderStore, VERIFY_ROUTE } from '../../support/storeContext';

test('a purchase updates the balance and the history', async () => {
  await renderStore();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/^10 credits added/)).toBeOnTheScreen();
  expect(await findBalance(10)).toBeOnTheScreen();
  expect(await screen.findByText('Bought 10 credits')).toBeOnTheScreen();
});

test('a purchase is bound to the profile, verified once and finished', async () => {
  const { api, billing } = await renderStore();

  await pressButton(BUY_LABEL);
  await advanceTime(600_000);

  expect(billing.buy.mock.calls).toEqual([['credits_10', USER_ID]]);
  expect(api.listRequests(VERIFY_ROUTE).map(({ body }) => body)).toEqual([
    { platform: 'ios', packId: 'credits_10', receipt: 'receipt-1' },
  ]);
  expect(billing.finishPurchase.mock.calls).toEqual([['transaction-1']]);
});

test('after a purchase the form is unchanged and Deep is enabled', async () => {
  await renderStore('/capture');
  await pressButton('Camera');
  await enterText('Note', 'Gritty, with rounded grains.');
  expect(screen.getByRole('radio', { name: /^Deep Analysis/ })).toBeDisabled();

  await pressControl('link', 'Go to Store');
  await pressButton(BUY_LABEL);
  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: /^Deep Analysis/ })).toBeEnabled();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gritty, with rounded grains.');
  expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

test('the success notice is gone on the next visit', async () => {
  await renderStore();
  await pressButton(BUY_LABEL);
  await screen.findByText(/^10 credits added/);

  await pressButton('Back');
  await pressButton(/Open the Store$/);

  expect(await findBalance(10)).toBeOnTheScreen();
  expect(screen.queryByText(/credits added/)).toBeNull();
});

test('a double tap opens one checkout', async () => {
  const { billing } = await renderStore();
  billing.buy.mockImplementation(hangRequest);

  await doublePressButton(BUY_LABEL);

  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('a session that expires during verification leaves the purchase unfinished', async () => {
  const { api, billing } = await renderStore();
  api.setHandler(VERIFY_ROUTE, () => createErrorResponse(401, 'unauthorized'));

  await pressButton(BUY_LABEL);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(billing.unfinishedPurchases.size).toBe(1);
});

test('no other pack can be bought while the payment sheet is open', async () => {
  const { billing } = await renderStore();
  billing.buy.mockImplementation(hangRequest);

  await pressButton(BUY_LABEL);

  expect(screen.getByLabelText('Buying 10 credits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Buy 3 credits/ })).toBeDisabled();
});

test('a purchase stays unfinished while it is being verified', async () => {
  const { api, billing } = await renderStore();
  api.setHandler(VERIFY_ROUTE, hangRequest);

  await pressButton(BUY_LABEL);

  expect(screen.getByText('Adding your credits…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Buying 10 credits')).toBeOnTheScreen();
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test('cancelling shows no error', async () => {
  const { api, billing } = await renderStore();
  billing.buy.mockResolvedValue('cancelled');

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  expect(api.listRequests(VERIFY_ROUTE)).toEqual([]);
});

test('a failed checkout is explained until the next one', async () => {
  const { billing } = await renderStore();
  billing.buy.mockRejectedValueOnce(new AppError('checkout_failed', ''));

  await pressButton(BUY_LABEL);
  expect(screen.getByText(/^Check your payment method/)).toBeOnTheScreen();
  await pressButton(BUY_LABEL);

  expect(await findBalance(10)).toBeOnTheScreen();
  expect(screen.queryByText(/^Check your payment method/)).toBeNull();
});

test('buying a pack that has an unfinished purchase credits that purchase', async () => {
  const { billing } = await renderStore();
  billing.unfinishedPurchases.set('transaction-1', buildPurchase());
  billing.buy.mockRejectedValue(new AppError('pack_unfinished', ''));

  await pressButton(BUY_LABEL);

  expect(await findBalance(10)).toBeOnTheScreen();
  expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
});

test('a deferred purchase is credited when it is approved', async () => {
  const { billing } = await renderStore();
  billing.buy.mockResolvedValue('deferred');
  await pressButton(BUY_LABEL);
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await act(async () => billing.emitPurchase(buildPurchase()));

  expect(await findBalance(10)).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for approval')).toBeNull();
});

test('a pending purchase is sent only once it is paid', async () => {
  const { api, billing } = await renderStore();
  await act(async () => billing.emitPurchase(buildPurchase({ isPaid: false })));
  await advanceTime(60_000);
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(api.listRequests(VERIFY_ROUTE)).toEqual([]);

  await act(async () => billing.emitPurchase(buildPurchase()));

  expect(await findBalance(10)).toBeOnTheScreen();
});

test('a pending purchase that the store drops loses its notice', async () => {
  const { billing } = await renderStore();
  await act(async () => billing.emitPurchase(buildPurchase({ isPaid: false })));
  billing.unfinishedPurchases.clear();

  await pressButton('Restore');

  expect(await screen.findByText('Your balance and history are up to date.')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for approval')).toBeNull();
});

test.each([
  [403, 'account_mismatch', /belongs to another Handlens account/],
  [422, 'invalid_receipt', /could not be confirmed/],
  [422, 'unknown_product', /not one of our credit packs/],
])(
  '%d %s is explained, and neither finished nor retried',
  async (status, code, expectedMessage) => {
    const { api, billing } = await renderStore();
    api.setHandler(VERIFY_ROUTE, () => createErrorResponse(status, code));

    await pressButton(BUY_LABEL);
    await advanceTime(600_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(billing.finishPurchase).not.toHaveBeenCalled();
    expect(api.listRequests(VERIFY_ROUTE)).toHaveLength(1);
  },
);

describe.each([
  ['purchase_refunded', /was refunded or cancelled/],
  ['sandbox_limit', /at most 200 credits/],
])('a purchase rejected with %s', (code, expectedMessage) => {
  async function buyRejectedPack() {
    const context = await renderStore();
    context.api.setHandler(VERIFY_ROUTE, () => createErrorResponse(422, code));
    await pressButton(BUY_LABEL);
    await advanceTime(60_000);
    return context;
  }

  test('is finished', async () => {
    const { billing } = await buyRejectedPack();

    expect(billing.finishPurchase.mock.calls).toEqual([['transaction-1']]);
  });

  test('is explained', async () => {
    await buyRejectedPack();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('has no notice beside the next purchase', async () => {
    const { api } = await buyRejectedPack();
    api.restoreRoute(VERIFY_ROUTE);

    await pressButton(BUY_LABEL);

    await screen.findByText(/^10 credits added/);
    expect(screen.queryByText(expectedMessage)).toBeNull();
  });
});

test('the notice of a pending payment has a deadline on Android only', async () => {
  const { billing } = await renderStore();

  await act(async () => billing.emitPurchase(buildPurchase({ isPaid: false })));

  const expectedText = Platform.select({
    android: /^Open Handlens within three days/,
    ios: /You can leave this screen/,
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
