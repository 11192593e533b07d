import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError } from '@/src/lib/appError';
import { hangRequest } from '../../support/fakeApi';
import { launchApp, pressButton } from '../../support/renderApp';
import {
  BUY_LABEL,
  createStoreContext,
  findBalance,
  renderStore,
} from '../../support/storeContext';

test('shows each pack’s price and unit price', async () => {
  await renderStore();

  expect(await screen.findByRole('button', { name: 'Buy 3 credits for £2.99' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Buy 10 credits for £7.99' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Buy 30 credits for £19.99' })).toBeEnabled();
  expect(screen.getByText(/0[.,]80.* each/)).toBeOnTheScreen();
});

test('shows what a credit buys', async () => {
  await renderStore();

  expect(screen.getByText(/up to 6 photos, a comparison and 5\sfollow-ups/)).toBeOnTheScreen();
});

test('shows the balance', async () => {
  await renderStore();

  expect(await findBalance(0)).toBeOnTheScreen();
});

test.each([
  ['/', /Open the Store$/],
  ['/profile', /^Credits and purchases/],
])('opens from %s', async (initialUrl, buttonName) => {
  await renderStore(initialUrl);

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('shows skeletons while loading', async () => {
  const context = await createStoreContext();
  context.api.setHandler('GET /store/packs', hangRequest);
  context.api.setHandler('GET /store/history', hangRequest);

  await launchApp(context, '/store');

  expect(screen.getByLabelText('Loading packs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
});

test('omits the packs and unit prices that the store does not provide', async () => {
  const context = await createStoreContext();
  context.billing.listPacks.mockResolvedValue([
    { packId: 'credits_3', displayPrice: '¥450', amount: null, currency: 'JPY' },
  ]);

  await launchApp(context, '/store');

  expect(await screen.findByRole('button', { name: /^Buy/ })).toHaveTextContent('¥450');
  expect(screen.queryByText(/each$/)).toBeNull();
});

test('an unavailable store is named, and Retry loads the packs', async () => {
  const context = await createStoreContext();
  context.billing.listPacks.mockRejectedValueOnce(new AppError('billing_unavailable', ''));
  await launchApp(context, '/store');
  const expectedMessage =
    Platform.OS === 'ios' ? /connect to the App Store/ : /connect to Google Play/;
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('a store that sells none of the packs counts as unavailable', async () => {
  const context = await createStoreContext();
  context.billing.listPacks.mockResolvedValue([]);

  await launchApp(context, '/store');

  expect(await screen.findByText('Packs are unavailable')).toBeOnTheScreen();
});

test('opened offline, it loads the packs on reconnect', async () => {
  const context = await createStoreContext();
  context.setOnline(false);
  await launchApp(context, '/store');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();

  await act(async () => context.setOnline(true));

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('going offline disables buying and Restore', async () => {
  const { setOnline } = await renderStore();
  await screen.findByRole('button', { name: BUY_LABEL });

  await act(async () => setOnline(false));

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});
