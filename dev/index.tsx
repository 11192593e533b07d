import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { AppRoot } from '@/src/AppRoot';
import { createPhoneServices } from '@/src/phoneServices';
import type { Services } from '@/src/services/services';
import { getDevSettings } from './devSettings';
import { DevSignInButton } from './DevSignInButton';
import { fakeBilling } from './fakeBilling';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const services: Services = {
  ...createPhoneServices(),
  ...getDevSettings(metroUrl.hostname),
  SignInButton: DevSignInButton,
  isSignInRevoked: null,
  billing: fakeBilling,
};

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
