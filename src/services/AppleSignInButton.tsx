import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationCredentialState,
  AppleAuthenticationScope,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/src/theme';
import type { Credential, SignInButtonProps } from './identity';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(): Promise<Credential | null> {
  try {
    const { user, identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple returned no identityToken.');
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      provider: 'apple',
      subject: user,
      identityToken,
      authorizationCode: authorizationCode ?? undefined,
      displayName: displayName || undefined,
    };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

/** NOT_FOUND does not count: the module also returns it when the check itself has failed. */
export async function isAppleSignInRevoked(authSubject: string): Promise<boolean> {
  const credentialState = await getCredentialStateAsync(authSubject.replace(/^apple:/, ''));
  return credentialState === AppleAuthenticationCredentialState.REVOKED;
}

export function AppleSignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.md}
      style={styles.button}
      onPress={() => onPress(requestAppleCredential)}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: 52 },
});
