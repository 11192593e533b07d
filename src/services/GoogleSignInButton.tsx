import {
  GoogleSignin,
  GoogleSigninButton,
  isCancelledResponse,
} from '@react-native-google-signin/google-signin';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { Credential, SignInButtonProps } from './identity';

async function requestGoogleCredential(): Promise<Credential | null> {
  await GoogleSignin.hasPlayServices();
  // Without this, Google reuses the last account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (isCancelledResponse(response)) return null;
  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no idToken; check webClientId.');
  return { provider: 'google', subject: user.id, identityToken: idToken };
}

export function createGoogleSignInButton(
  webClientId: string | undefined,
): ComponentType<SignInButtonProps> {
  if (!webClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set.');
  GoogleSignin.configure({ webClientId });

  return function GoogleSignInButton({ onPress }) {
    return (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color="light"
        style={styles.button}
        onPress={() => onPress(requestGoogleCredential)}
      />
    );
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
});
