import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppRoot } from '@/src/AppRoot';
import { AppleSignInButton, isAppleSignInRevoked } from '@/src/services/AppleSignInButton';
import { createGoogleSignInButton } from '@/src/services/GoogleSignInButton';
import { createPhoneServices } from '@/src/phoneServices';
import { readReleaseConfig } from '@/src/services/releaseConfig';
import type { Services } from '@/src/services/services';
import { createStoreBilling } from '@/src/services/storeBilling';

const config = readReleaseConfig();

const services: Services = {
  ...createPhoneServices(),
  apiUrl: config.EXPO_PUBLIC_API_URL,
  privacyPolicyUrl: config.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  billing: createStoreBilling(),
  SignInButton:
    Platform.OS === 'ios'
      ? AppleSignInButton
      : createGoogleSignInButton(config.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  isSignInRevoked: Platform.OS === 'ios' ? isAppleSignInRevoked : null,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
