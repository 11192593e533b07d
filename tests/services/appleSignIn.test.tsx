import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  AppleAuthenticationCredentialState,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { AppleSignInButton, isAppleSignInRevoked } from '@/src/services/AppleSignInButton';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  getCredentialStateAsync: jest.fn(),
  signInAsync: jest.fn(),
}));

const APPLE_CREDENTIAL = {
  user: '001.abc',
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  fullName: { givenName: 'Mary', familyName: 'Anning' },
};

function requestCredential() {
  const onPress = jest.fn((request) => request());
  render(<AppleSignInButton onPress={onPress} />);
  fireEvent.press(screen.root);
  return onPress.mock.results[0].value;
}

test('the first sign-in returns the token, the authorization code and the name', async () => {
  jest.mocked(signInAsync).mockResolvedValue(APPLE_CREDENTIAL);

  expect(await requestCredential()).toEqual({
    provider: 'apple',
    subject: '001.abc',
    identityToken: 'identity-token',
    authorizationCode: 'authorization-code',
    displayName: 'Mary Anning',
  });
});

test('a later sign-in, for which Apple gives no name, returns none', async () => {
  const fullName = { givenName: null, familyName: null };
  jest.mocked(signInAsync).mockResolvedValue({ ...APPLE_CREDENTIAL, fullName });

  expect((await requestCredential()).displayName).toBeUndefined();
});

test('cancelling returns null', async () => {
  const error = Object.assign(new Error('Cancelled.'), { code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(signInAsync).mockRejectedValue(error);

  expect(await requestCredential()).toBeNull();
});

test('another error rejects', async () => {
  const error = Object.assign(new Error('No Apple account.'), { code: 'ERR_REQUEST_UNKNOWN' });
  jest.mocked(signInAsync).mockRejectedValue(error);

  await expect(requestCredential()).rejects.toThrow('No Apple account.');
});

test('a credential without an identity token rejects', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ ...APPLE_CREDENTIAL, identityToken: null });

  await expect(requestCredential()).rejects.toThrow('Apple returned no identityToken.');
});

test.each([
  ['REVOKED', true],
  ['AUTHORIZED', false],
  ['NOT_FOUND', false],
  ['TRANSFERRED', false],
])('the credential state %s reads as revoked: %s', async (stateName, isRevoked) => {
  jest
    .mocked(getCredentialStateAsync)
    .mockResolvedValue(AppleAuthenticationCredentialState[stateName]);

  expect(await isAppleSignInRevoked('apple:001.abc')).toBe(isRevoked);
});

test('the credential state is requested for Apple’s own user ID', async () => {
  await isAppleSignInRevoked('apple:001.abc');

  expect(getCredentialStateAsync).toHaveBeenCalledWith('001.abc');
});
