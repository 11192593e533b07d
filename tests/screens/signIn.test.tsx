import { screen } from '@testing-library/react-native';
import { hangRequest } from '../support/fakeApi';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

test('signing in opens Home', async () => {
  await renderApp('/', { isSignedIn: false });

  await pressButton('Sign in');

  expect(await screen.findByText('No investigations yet — start one')).toBeOnTheScreen();
});

test('sign-in fails when the server has not answered after 15 seconds', async () => {
  const { api } = await renderApp('/', { isSignedIn: false });
  api.setHandler('POST /auth/session', hangRequest);

  await pressButton('Sign in');
  await advanceTime(15_000);

  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});
