import { act, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@/src/lib/appError';
import { buildLedgerEntry } from '../../support/builders';
import { createErrorResponse } from '../../support/fakeApi';
import { buildPurchase } from '../../support/fakeBilling';
import { advanceTime, launchApp, pressButton } from '../../support/renderApp';
import {
  BUY_LABEL,
  createStoreContext,
  findBalance,
  renderStore,
} from '../../support/storeContext';

test('an empty history says so', async () => {
  await renderStore();

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test.each([
  ['purchase', 10, /^Bought 10 credits, .*credits: \+10$/],
  ['deep_used', -1, /^Deep Analysis, .*credits: −1$/],
  ['refund', -3, /^Purchase refunded, .*credits: −3$/],
  ['refund', 0, /^Purchase refunded, .*credits: 0$/],
  ['refund', 3, /^Refund reversed, .*credits: \+3$/],
] as const)('describes a %s entry with delta %d', async (reason, delta, expectedLabel) => {
  const context = await createStoreContext();
  context.ledger.push(buildLedgerEntry({ reason, delta }));

  await launchApp(context, '/store');

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a long history loads 50 entries at a time', async () => {
  const context = await createStoreContext();
  context.ledger.push(...Array.from({ length: 51 }, () => buildLedgerEntry()));
  await launchApp(context, '/store');
  expect(await screen.findAllByText('Bought 3 credits')).toHaveLength(50);

  await pressButton('Show older entries');

  await waitFor(() => expect(screen.getAllByText('Bought 3 credits')).toHaveLength(51));
  expect(screen.queryByText('Show older entries')).toBeNull();
});

test('an entry that a new one moves onto the next page is listed once', async () => {
  const context = await createStoreContext();
  context.ledger.push(
    ...Array.from({ length: 50 }, () => buildLedgerEntry()),
    buildLedgerEntry({ delta: 30 }),
  );
  await launchApp(context, '/store');
  await screen.findByText('Show older entries');
  context.ledger.unshift(buildLedgerEntry({ delta: 10 }));

  await pressButton('Show older entries');

  await screen.findByText('Bought 30 credits');
  expect(screen.getAllByText('Bought 3 credits')).toHaveLength(50);
});

test('Retry reloads a history that failed', async () => {
  const context = await createStoreContext();
  context.api.setHandler('GET /store/history', () => createErrorResponse(500, 'internal_error'));
  await launchApp(context, '/store');
  await screen.findByText('Your history didn’t load');
  context.api.setHandler('GET /store/history', () => [buildLedgerEntry()]);

  await pressButton('Retry');

  expect(await screen.findByText('Bought 3 credits')).toBeOnTheScreen();
});

test('Restore reloads the history and the balance', async () => {
  const { ledger, serverData } = await renderStore();
  await screen.findByText('No history yet');
  ledger.push(buildLedgerEntry());
  serverData.profile.creditBalance = 3;

  await pressButton('Restore');

  expect(await screen.findByText('Your balance and history are up to date.')).toBeOnTheScreen();
  expect(await screen.findByText('Bought 3 credits')).toBeOnTheScreen();
  expect(await findBalance(3)).toBeOnTheScreen();
});

test('Restore reports an unavailable store and still reloads the history', async () => {
  const { billing, ledger } = await renderStore();
  await screen.findByText('No history yet');
  ledger.push(buildLedgerEntry());
  billing.restore.mockRejectedValue(new AppError('billing_unavailable', ''));

  await pressButton('Restore');

  expect(await screen.findByText('Restore didn’t finish')).toBeOnTheScreen();
  expect(await screen.findByText('Bought 3 credits')).toBeOnTheScreen();
});

test('Restore reports a history that failed to reload', async () => {
  const { api } = await renderStore();
  await screen.findByText('No history yet');
  api.setHandler('GET /store/history', () => createErrorResponse(500, 'internal_error'));

  await pressButton('Restore');

  expect(await screen.findByText('Restore didn’t finish')).toBeOnTheScreen();
});

describe('the notice of a failed Restore', () => {
  async function failRestore() {
    const context = await renderStore();
    context.billing.restore.mockRejectedValue(new AppError('billing_unavailable', ''));
    await pressButton('Restore');
    await screen.findByText('Restore didn’t finish');
    return context;
  }

  test('goes when the retry timer succeeds', async () => {
    const { billing } = await failRestore();
    billing.restore.mockResolvedValue([]);

    await advanceTime(30_000);

    expect(screen.queryByText('Restore didn’t finish')).toBeNull();
  });

  test('is not shown beside added credits', async () => {
    const { billing } = await failRestore();

    await act(async () => billing.emitPurchase(buildPurchase()));

    await screen.findByText(/^10 credits added/);
    expect(screen.queryByText('Restore didn’t finish')).toBeNull();
  });
});

test('a Restore replaces the notice of an earlier purchase with its own', async () => {
  await renderStore();
  await pressButton(BUY_LABEL);
  await screen.findByText(/^10 credits added/);

  await pressButton('Restore');

  expect(await screen.findByText('Restore finished')).toBeOnTheScreen();
  expect(screen.queryByText(/^10 credits added/)).toBeNull();
});

test('a checkout clears the notice of an earlier Restore', async () => {
  await renderStore();
  await pressButton('Restore');
  await screen.findByText('Restore finished');

  await pressButton(BUY_LABEL);

  expect(screen.queryByText('Restore finished')).toBeNull();
});
