import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildDraft } from '../../support/builders';
import { createErrorResponse, hangRequest, throwNetworkError } from '../../support/fakeApi';
import {
  DISCLAIMER_PATTERN,
  doublePressButton,
  listRequestBodies,
  setAppState,
} from '../../support/flows';
import { advanceTime, launchApp, pressButton, renderApp } from '../../support/renderApp';
import { createTestContext } from '../../support/testContext';

function renderSignIn() {
  return renderApp('/', { isSignedIn: false });
}

test('the sign-in screen shows the disclaimer', async () => {
  await renderSignIn();

  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
});

test('a link to an account screen opens sign-in when signed out', async () => {
  await renderApp('/profile', { isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing in opens Home', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('No investigations yet — start one')).toBeOnTheScreen();
});

test('the session token goes to secure storage', async () => {
  const { services } = await renderSignIn();

  await pressButton('Sign in');

  expect(await services.tokenStorage.readToken()).toBe('session-token');
});

test('later requests carry the session token', async () => {
  const { api } = await renderSignIn();

  await pressButton('Sign in');

  expect(api.listRequests('GET /account')[0].headers.Authorization).toBe('Bearer session-token');
});

test('a double tap opens one sign-in prompt', async () => {
  const { services } = await renderSignIn();

  await doublePressButton('Sign in');

  expect(services.requestCredential).toHaveBeenCalledTimes(1);
});

test('a spinner replaces the button while the server has not answered', async () => {
  const { api } = await renderSignIn();
  api.setHandler('POST /auth/session', hangRequest);

  await pressButton('Sign in');
  await advanceTime(14_000);

  expect(screen.getByLabelText('Signing in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('sign-in fails when the server has not answered after 15 seconds', async () => {
  const { api } = await renderSignIn();
  api.setHandler('POST /auth/session', hangRequest);

  await pressButton('Sign in');
  await advanceTime(15_000);

  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test.each([
  ['rejects the token', () => createErrorResponse(401, 'unauthorized')],
  ['is unreachable', throwNetworkError],
  ['is replaced by a captive portal', () => '<html>Hotel Wi-Fi</html>'],
])('sign-in fails when the server %s', async (_description, handler) => {
  const { api } = await renderSignIn();
  api.setHandler('POST /auth/session', handler);

  await pressButton('Sign in');

  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('sign-in fails when the platform prompt fails', async () => {
  const { services } = await renderSignIn();
  services.requestCredential.mockRejectedValueOnce(new Error('No Play Services.'));

  await pressButton('Sign in');

  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('cancelling the prompt shows no error', async () => {
  const { services } = await renderSignIn();
  services.requestCredential.mockResolvedValueOnce(null);

  await pressButton('Sign in');

  expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('a name that Apple gave to a failed attempt is sent with the next one', async () => {
  const context = await renderSignIn();
  context.services.requestCredential.mockResolvedValueOnce({
    provider: 'apple',
    subject: '1',
    identityToken: 'first-token',
    displayName: 'Mary Anning',
  });
  context.api.isReachable = false;
  await pressButton('Sign in');
  context.api.isReachable = true;

  await pressButton('Sign in');

  expect(listRequestBodies(context, 'POST /auth/session')).toEqual([
    { provider: 'apple', identityToken: 'identity-token', displayName: 'Mary Anning' },
  ]);
});

test('the privacy policy opens before sign-in', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSignIn();

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

describe('a revoked sign-in', () => {
  const REVOKED_PATTERN = /^You stopped using Sign in with Apple/;

  async function launchRevoked() {
    const context = await createTestContext({ drafts: [buildDraft()] });
    context.services.isSignInRevoked.mockResolvedValueOnce(true);
    await launchApp(context);
  }

  test('ends the session at launch', async () => {
    await launchRevoked();

    expect(await screen.findByText(REVOKED_PATTERN)).toBeOnTheScreen();
  });

  test('ends the session on return to the foreground', async () => {
    const { services } = await renderApp();
    await setAppState('background');
    services.isSignInRevoked.mockResolvedValue(true);

    await setAppState('active');

    expect(await screen.findByText(REVOKED_PATTERN)).toBeOnTheScreen();
  });

  test('keeps the drafts', async () => {
    await launchRevoked();

    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: /Creek bed boulder/ })).toBeOnTheScreen();
  });
});
