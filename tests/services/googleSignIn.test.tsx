import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createGoogleSignInButton } from '@/src/services/GoogleSignInButton';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  GoogleSigninButton: Object.assign(
    (props: object) => jest.requireActual('react').createElement('GoogleSigninButton', props),
    { Size: { Wide: 1 } },
  ),
  isCancelledResponse: ({ type }: { type: string }) => type === 'cancelled',
}));

const { configure, hasPlayServices, signIn, signOut } = jest.mocked(GoogleSignin);

function requestCredential() {
  const GoogleSignInButton = createGoogleSignInButton('web-client-id');
  const onPress = jest.fn((request) => request());
  render(<GoogleSignInButton onPress={onPress} />);
  fireEvent.press(screen.root);
  return onPress.mock.results[0].value;
}

function setIdToken(idToken: string | null) {
  signIn.mockResolvedValue({ type: 'success', data: { idToken, user: { id: '42' } } });
}

test('the SDK is configured with the web client ID', () => {
  createGoogleSignInButton('web-client-id');

  expect(configure).toHaveBeenCalledWith({ webClientId: 'web-client-id' });
});

test('a missing client ID names the variable', () => {
  expect(() => createGoogleSignInButton(undefined)).toThrow('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
});

test('signing in returns the ID token', async () => {
  setIdToken('id-token');

  expect(await requestCredential()).toEqual({
    provider: 'google',
    subject: '42',
    identityToken: 'id-token',
  });
});

test('the previous account is signed out first, so that the chooser appears', async () => {
  setIdToken('id-token');

  await requestCredential();

  expect(signOut.mock.invocationCallOrder[0]).toBeLessThan(signIn.mock.invocationCallOrder[0]);
});

test('cancelling returns null', async () => {
  signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestCredential()).toBeNull();
});

test('a response without an ID token rejects', async () => {
  setIdToken(null);

  await expect(requestCredential()).rejects.toThrow('check webClientId');
});

test('a phone without Play Services rejects', async () => {
  hasPlayServices.mockRejectedValueOnce(new Error('Play Services are not available.'));

  await expect(requestCredential()).rejects.toThrow('Play Services are not available.');
});
