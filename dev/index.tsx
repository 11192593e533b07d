import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { AppRoot } from '@/src/AppRoot';
import { createPhoneServices } from '@/src/services/phoneServices';
import type { Services } from '@/src/services/services';
import { getDevSettings } from './devSettings';
import { DevSignInButton } from './DevSignInButton';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const services: Services = {
  ...createPhoneServices(),
  ...getDevSettings(metroUrl.hostname),
  SignInButton: DevSignInButton,
};

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
